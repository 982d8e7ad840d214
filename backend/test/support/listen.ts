import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Opens a socket as the person, for the rest of the test, and keeps what it hears. Rejects if it is refused. */
export async function listen(server, { token }) {
  const socket = io(server.url, {
    transports: ['websocket'],
    extraHeaders: token ? { Authorization: `Bearer ${token}` } : {},
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  const heard = (name) => events.filter((event) => event.name === name).map(({ payload }) => payload);
  return { socket, events, heard, topics: () => heard('changed').map(({ topic }) => topic) };
}
