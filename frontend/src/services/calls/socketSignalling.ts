import { api, type CallEventReply } from '@dagsro/contract';
import { ApiError } from '../api/ApiError';
import type { Client } from '../api/client';
import type { AppSocket } from '../realtime/socket';
import type { Signalling } from './signalling';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** These events are refused only when the call is already over. */
const ignoreReply = () => undefined;

export function createSocketSignalling(socket: AppSocket, client: Client): Signalling {
  async function requireSuccess(send: () => Promise<CallEventReply>): Promise<void> {
    // Socket.IO would buffer the event, and start the call at some later reconnect.
    if (!socket.connected) throw new ApiError('NO_CONNECTION');
    const reply = await send().catch(() => null);
    if (!reply) throw new ApiError('NO_CONNECTION');
    if (reply.code) throw new ApiError(reply.code);
  }

  return {
    addListener(listener) {
      socket.on('call:ring', listener.onRing);
      socket.on('call:accept', ({ id }) => listener.onAccept(id));
      socket.on('call:decline', ({ id }) => listener.onEnd(id, 'declined'));
      socket.on('call:end', ({ id, status }) => listener.onEnd(id, status));
      socket.on('call:signal', ({ id, signal }) => listener.onSignal(id, signal));
      socket.on('disconnect', () => listener.onDisconnect());
    },
    getIceServers: async () => (await client.callEndpoint(api.calls.iceServers, {})).items,
    sendRing: (input) =>
      requireSuccess(() => socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('call:ring', input)),
    sendAccept: (id) =>
      requireSuccess(() => socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('call:accept', { id })),
    sendDecline: (id) => socket.emit('call:decline', { id }, ignoreReply),
    sendEnd: (id) => socket.emit('call:end', { id }, ignoreReply),
    sendSignal: (id, signal) => socket.emit('call:signal', { id, signal }, ignoreReply),
  };
}
