import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy to `serverUrl` that a test can disconnect or stall while the app's assets stay loadable. */
export async function startNetworkProxy(serverUrl) {
  const sockets = new Set();
  let state = 'connected';

  function forwardData(source, destination) {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', (data) => {
      if (state === 'connected') destination.write(data);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const proxy = createServer((clientSocket) => {
    if (state === 'disconnected') return clientSocket.destroy();
    const serverSocket = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    forwardData(clientSocket, serverSocket);
    forwardData(serverSocket, clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setState(nextState) {
    state = nextState;
    if (nextState !== 'stalled') sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    disconnect: () => setState('disconnected'),
    stall: () => setState('stalled'),
    reconnect: () => setState('connected'),
    close() {
      setState('disconnected');
      proxy.close();
    },
  };
}
