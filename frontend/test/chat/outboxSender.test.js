import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../../src/services/api/ApiError';
import { startOutboxSender } from '../../src/services/chat/outboxSender';
import { createStore } from '../../src/store';
import { phaseChanged } from '../../src/store/auth';
import { reachabilityChanged } from '../../src/store/connection';
import { messageQueued } from '../../src/store/outbox';

const flushPromises = () => new Promise(setImmediate);

/** Queues the messages A, B and C. Each request stays pending until the test settles it. */
function startOutbox() {
  const store = createStore();
  const requests = [];
  const abortController = new AbortController();
  const callEndpoint = (_endpoint, { id }) =>
    new Promise((resolve, reject) => requests.push({ id, resolve, reject }));
  startOutboxSender(
    store,
    { client: { callEndpoint }, queryClient: new QueryClient() },
    abortController.signal,
  );
  store.dispatch(phaseChanged('signedIn'));
  for (const id of 'ABC') store.dispatch(messageQueued({ id, groupId: 'group', body: id, mediaPath: null }));
  return { store, requests, abortController, getRequestIds: () => requests.map(({ id }) => id) };
}

test('a message is not sent before the previous one is confirmed', async () => {
  const { requests, getRequestIds } = startOutbox();
  requests[0].resolve({});
  await flushPromises();
  expect(getRequestIds()).toEqual(['A', 'B']);
});

test('a lost response is retried with the same id after reconnecting', async () => {
  const { store, requests, getRequestIds } = startOutbox();
  store.dispatch(reachabilityChanged(false));
  requests[0].reject(new ApiError('NO_CONNECTION'));
  await flushPromises();
  store.dispatch(reachabilityChanged(true));
  expect(getRequestIds()).toEqual(['A', 'A']);
});

test.each(['NOT_FOUND', 'SERVER_ERROR'])('%s marks only that message as failed', async (code) => {
  const { store, requests } = startOutbox();
  requests[0].reject(new ApiError(code));
  await flushPromises();
  expect(store.getState().outbox.messages.map(({ status }) => status)).toEqual([
    'failed',
    'pending',
    'pending',
  ]);
});

test('nothing is sent after the session closes', async () => {
  const { requests, abortController, getRequestIds } = startOutbox();
  abortController.abort();
  requests[0].resolve({});
  await flushPromises();
  expect(getRequestIds()).toEqual(['A']);
});
