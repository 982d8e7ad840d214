import { QueryClient } from '@tanstack/react-query';
import {
  cacheSentMessage,
  getMessagesKey,
  listLoadedMessages,
  loadOlderMessages,
  pruneMessageCache,
  syncMessages,
} from '../../src/services/chat/messageCache';

const GROUP_ID = 'group';

const createMessage = (sequence) => ({
  id: `id${sequence}`,
  sequence,
  changeSequence: sequence,
  body: `Text ${sequence}`,
});
const createDeletion = (sequence, changeSequence) => ({
  ...createMessage(sequence),
  changeSequence,
  body: '',
});
const listBodies = (page) => listLoadedMessages(page).map(({ body }) => body);

/** A cache that holds `page`, and a client that returns `responses` in order. */
function createClients(page, ...responses) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(getMessagesKey(GROUP_ID), page);
  return {
    queryClient,
    client: { callEndpoint: async () => responses.shift() },
    readCache: () => queryClient.getQueryData(getMessagesKey(GROUP_ID)),
  };
}

test('a sent message that the next sync also returns appears once, in sequence order', async () => {
  const changes = { items: [createMessage(1), createMessage(2)], next: null };
  const clients = createClients({ items: [createMessage(1)], next: null, syncedThrough: 1 }, changes);
  cacheSentMessage(clients.queryClient, GROUP_ID, createMessage(2));
  expect(listBodies(await syncMessages(clients, GROUP_ID))).toEqual(['Text 2', 'Text 1']);
});

test('more than one page of changes replaces the cache with the newest page', async () => {
  const newestPage = { items: [createMessage(900)], next: 900, syncedThrough: 900 };
  const cachedPage = { items: [createMessage(1)], next: null, syncedThrough: 1 };
  const clients = createClients(
    cachedPage,
    { items: [createMessage(1), createMessage(2)], next: 2 },
    newestPage,
  );
  expect(await syncMessages(clients, GROUP_ID)).toEqual(newestPage);
});

test('a restored database that reused a cached sequence number replaces the cache', async () => {
  const messageAfterRestore = { ...createMessage(2), id: 'new', body: 'After the restore' };
  const newestPage = { items: [messageAfterRestore, createMessage(1)], next: null, syncedThrough: 2 };
  const cachedPage = { items: [createMessage(2), createMessage(1)], next: null, syncedThrough: 2 };
  const clients = createClients(cachedPage, { items: [messageAfterRestore], next: null }, newestPage);
  expect(await syncMessages(clients, GROUP_ID)).toEqual(newestPage);
});

describe('the deletion of a message older than the loaded pages', () => {
  const cachedPage = { items: [createMessage(2), createDeletion(1, 3)], next: 2, syncedThrough: 3 };

  test('is not displayed', () => {
    expect(listBodies(cachedPage)).toEqual(['Text 2']);
  });

  test('wins over a page that was read before it', async () => {
    const clients = createClients(cachedPage, { items: [createMessage(1)], next: null });
    await loadOlderMessages(clients, GROUP_ID, 2);
    expect(listBodies(clients.readCache())).toEqual(['Text 2', '']);
  });
});

test('pruning keeps the newest 50 messages and the cursor for the rest', () => {
  const items = Array.from({ length: 60 }, (_, index) => createMessage(60 - index));
  const clients = createClients({ items, next: null, syncedThrough: 60 });
  pruneMessageCache(clients.queryClient, GROUP_ID);
  expect(clients.readCache()).toEqual({ items: items.slice(0, 50), next: 11, syncedThrough: 60 });
});
