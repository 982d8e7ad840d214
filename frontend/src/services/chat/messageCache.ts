// A group's loaded messages are one cached MessagePage. It grows with changes and with older pages.
import { api, LIMITS, type ChatMessage, type MessagePage } from '@dagsro/contract';
import type { QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../api/ApiError';
import type { Client } from '../api/client';
import { buildQueryKey } from '../api/queryKeys';

/** The number of messages that stay cached, and persisted, after a chat closes. */
const RETAINED_MESSAGE_COUNT = 50;

export interface ChatClients {
  client: Client;
  queryClient: QueryClient;
}

export const getMessagesKey = (groupId: string) => buildQueryKey(api.groups.listMessages, { groupId });

/** Keeps each message's latest change, so responses can be merged in any order. Returns the newest first. */
function mergeMessages(first: ChatMessage[], second: ChatMessage[]): ChatMessage[] {
  const changes = [...first, ...second].sort((a, b) => a.changeSequence - b.changeSequence);
  const messagesById = new Map(changes.map((message) => [message.id, message]));
  return [...messagesById.values()].sort((a, b) => b.sequence - a.sequence);
}

function updateCache(
  queryClient: QueryClient,
  groupId: string,
  update: (cached: MessagePage) => MessagePage,
): void {
  const queryKey = getMessagesKey(groupId);
  const { data, dataUpdatedAt } = queryClient.getQueryState<MessagePage>(queryKey) ?? {};
  // The offline banner shows `updatedAt` as the time of the last sync.
  if (data) queryClient.setQueryData(queryKey, update(data), { updatedAt: dataUpdatedAt });
}

/** Omits deletions of messages older than the loaded pages. They are cached only to win a later merge. */
export function listLoadedMessages({ items, next }: MessagePage): ChatMessage[] {
  return items.filter(({ sequence }) => next === null || sequence >= next);
}

/**
 * Returns the cache with the changes since its last sync. Returns the newest page instead if the changes exceed one
 * page, or if the server lacks the newest synced message, as after a database restore that reuses sequence numbers.
 */
export async function syncMessages(
  { client, queryClient }: ChatClients,
  groupId: string,
): Promise<MessagePage> {
  const readCache = () => queryClient.getQueryData<MessagePage>(getMessagesKey(groupId));
  const fetchNewestPage = () => client.callEndpoint(api.groups.listMessages, { groupId });
  const { items = [], syncedThrough = 0 } = readCache() ?? {};
  const newestSynced = items.find(({ sequence }) => sequence <= syncedThrough);
  if (!newestSynced) return fetchNewestPage();

  const changes = await client.callEndpoint(api.groups.listMessageChanges, {
    groupId,
    cursor: newestSynced.sequence - 1,
    limit: LIMITS.pageSize,
  });
  const cached = readCache();
  const hasSameHistory = changes.items.some(
    ({ id, sequence }) => id === newestSynced.id && sequence === newestSynced.sequence,
  );
  if (!cached || !hasSameHistory || changes.next !== null) return fetchNewestPage();
  return {
    items: mergeMessages(cached.items, changes.items),
    next: cached.next,
    syncedThrough: changes.items.at(-1)?.changeSequence ?? syncedThrough,
  };
}

export async function loadOlderMessages(
  { client, queryClient }: ChatClients,
  groupId: string,
  cursor: number,
): Promise<void> {
  const { items, next } = await client.callEndpoint(api.groups.listMessages, { groupId, cursor });
  updateCache(queryClient, groupId, (cached) =>
    // If the cache was replaced during the request, the page no longer adjoins it.
    cached.next === cursor ? { ...cached, items: mergeMessages(cached.items, items), next } : cached,
  );
}

export function cacheSentMessage(queryClient: QueryClient, groupId: string, message: ChatMessage): void {
  updateCache(queryClient, groupId, (cached) => ({
    ...cached,
    items: mergeMessages(cached.items, [message]),
  }));
}

/** Drops all but the newest messages, or all of them if the server has refused access to the group. */
export function pruneMessageCache(queryClient: QueryClient, groupId: string): void {
  const queryKey = getMessagesKey(groupId);
  if (isRefusal(queryClient.getQueryState(queryKey)?.error)) return queryClient.removeQueries({ queryKey });
  updateCache(queryClient, groupId, (cached) => {
    const loadedMessages = listLoadedMessages(cached);
    const oldestRetained = loadedMessages[RETAINED_MESSAGE_COUNT - 1];
    if (!oldestRetained) return cached;
    return {
      ...cached,
      items: loadedMessages.slice(0, RETAINED_MESSAGE_COUNT),
      next: oldestRetained.sequence,
    };
  });
}
