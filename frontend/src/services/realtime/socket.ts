import type { ClientCallEvents, ServerEvents } from '@dagsro/contract';
import { io, type Socket } from 'socket.io-client';

export type AppSocket = Socket<ServerEvents, ClientCallEvents>;

const RECONNECT_DELAY_MS = 3_000;

/**
 * Creates a session's socket without connecting it. Socket.IO does not reconnect after a server-side
 * rejection or disconnect, so those call `onRejected` and are retried here until `signal` aborts.
 */
export function createSocket(
  serverUrl: string,
  token: string | null,
  signal: AbortSignal,
  onRejected: () => void,
): AppSocket {
  const { origin, pathname } = new URL(`${serverUrl}/socket.io`);
  const socket: AppSocket = io(origin, {
    path: pathname,
    extraHeaders: { Authorization: `Bearer ${token}` },
    autoConnect: false,
    forceNew: true,
  });

  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  function reconnectIfRejected(): void {
    if (socket.active || signal.aborted) return;
    onRejected();
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }
  socket.on('disconnect', reconnectIfRejected);
  socket.on('connect_error', reconnectIfRejected);
  signal.addEventListener('abort', () => {
    clearTimeout(reconnectTimer);
    socket.close();
  });
  return socket;
}
