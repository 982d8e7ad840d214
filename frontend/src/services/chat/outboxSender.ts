import { api } from '@dagsro/contract';
import type { AppStore } from '../../store';
import { messageDequeued, messageStatusChanged, type OutboxMessage } from '../../store/outbox';
import { ApiError } from '../api/ApiError';
import { cacheSentMessage, type ChatClients } from './messageCache';

/** Each of these takes the app offline or out of the signed-in phase, which pauses the outbox. */
const RETRYABLE_CODES: ApiError['code'][] = ['NO_CONNECTION', 'UNAVAILABLE', 'PASSWORD_CHANGE_REQUIRED'];

/**
 * Sends pending messages one at a time, in order, until `signal` aborts. A message leaves the outbox only after
 * the server's response, and the server deduplicates by id, so each one is stored exactly once.
 */
export function startOutboxSender(
  store: AppStore,
  { client, queryClient }: ChatClients,
  signal: AbortSignal,
): void {
  let isSending = false;

  async function sendMessage({ id, groupId, body, mediaPath }: OutboxMessage): Promise<void> {
    try {
      const message = await client.callEndpoint(api.groups.sendMessage, { id, groupId, body, mediaPath });
      cacheSentMessage(queryClient, groupId, message);
      store.dispatch(messageDequeued(id));
    } catch (error) {
      const isRetryable = error instanceof ApiError && RETRYABLE_CODES.includes(error.code);
      if (!isRetryable) store.dispatch(messageStatusChanged({ id, status: 'failed' }));
    }
  }

  function sendNextMessage(): void {
    const { auth, connection, outbox } = store.getState();
    if (isSending || signal.aborted || auth.phase !== 'signedIn' || connection.offline) return;
    const message = outbox.messages.find(({ status }) => status === 'pending');
    if (!message) return;
    isSending = true;
    void sendMessage(message).then(() => {
      isSending = false;
      sendNextMessage();
    });
  }

  signal.addEventListener('abort', store.subscribe(sendNextMessage));
}
