import type { RefusalCode } from '@dagsro/contract';
import { QueryClient } from '@tanstack/react-query';
import type { AppStore } from '../../store';
import { reachabilityChanged } from '../../store/connection';
import { createId } from '../../utils/createId';
import { createClient } from '../api/client';
import { createSignedUrlLoader } from '../api/signedUrlLoader';
import { createCallManager } from '../calls/callManager';
import { createSocketSignalling } from '../calls/socketSignalling';
import { startOutboxSender } from '../chat/outboxSender';
import type { Device } from '../device/types';
import { createInvalidator } from '../realtime/invalidator';
import { createSocket } from '../realtime/socket';

const HEALTH_CHECK_INTERVAL_MS = 2_000;
const HEALTH_CHECK_TIMEOUT_MS = 4_000;

export type Session = ReturnType<typeof openSession>;

/** Creates the HTTP client, query cache, socket and call manager for one token. `close` disposes them. */
export function openSession(
  device: Device,
  token: string | null,
  store: AppStore,
  onRefusal: (code: RefusalCode) => void,
) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const isOffline = () => store.getState().connection.offline;

  // Offline state is derived from the server's responses, so the device's network status is ignored.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 60_000 },
      mutations: { networkMode: 'always', retry: false },
    },
  });
  const invalidateQueries = createInvalidator(queryClient);

  const client = createClient(device.serverUrl, token, signal, {
    onRefusal,
    onReachability(reachable) {
      const wasReachable = !isOffline();
      if (reachable === wasReachable) return;
      store.dispatch(reachabilityChanged(reachable));
      if (reachable) invalidateQueries('all');
    },
  });

  const loadSignedUrls = createSignedUrlLoader(client);

  /** The result arrives through `onReachability`. */
  function checkHealth(): void {
    client.request({ url: '/health', timeout: HEALTH_CHECK_TIMEOUT_MS }).catch(() => undefined);
  }
  const healthCheckTimer = setInterval(() => {
    if (isOffline()) checkHealth();
  }, HEALTH_CHECK_INTERVAL_MS);

  const socket = createSocket(device.serverUrl, token, signal, () => invalidateQueries({ topic: 'access' }));
  socket.on('changed', invalidateQueries);
  socket.on('message:new', ({ serviceId }) => invalidateQueries({ topic: 'messages', serviceId }));
  socket.on('message:deleted', ({ serviceId }) => invalidateQueries({ topic: 'messages', serviceId }));
  // Socket.IO delivers at most once, so events may have been lost while disconnected.
  socket.on('connect', () => invalidateQueries('all'));
  socket.on('disconnect', checkHealth);

  startOutboxSender(store, { client, queryClient }, signal);
  const signalling = createSocketSignalling(socket, client);
  const callManager = createCallManager({ device, signalling, store }, signal);

  function close(): void {
    abortController.abort();
    clearInterval(healthCheckTimer);
    queryClient.clear();
  }

  return {
    id: createId(),
    token,
    client,
    queryClient,
    socket,
    callManager,
    invalidateQueries,
    loadSignedUrls,
    signal,
    close,
  };
}
