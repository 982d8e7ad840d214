import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../contexts/session';
import { showErrorToast } from '../../hooks/useApiMutation';
import { toQueryResult } from '../../hooks/useApiQuery';
import { useOffline } from '../../hooks/useOffline';
import {
  getMessagesKey,
  loadOlderMessages,
  pruneMessageCache,
  syncMessages,
} from '../../services/chat/messageCache';

/** A group's loaded messages. A refetch requests only the changes, however many pages are loaded. */
export function useMessages(groupId: string) {
  const session = useSession();
  const isOffline = useOffline();
  const query = useQuery({
    queryKey: getMessagesKey(groupId),
    queryFn: () => syncMessages(session, groupId),
    // A manual cache update clears the query's invalidated flag, so every mount must sync.
    staleTime: 0,
    // It compares by index, so a new message would copy, and rerender, every other one.
    structuralSharing: false,
  });
  const olderPage = useMutation({
    mutationFn: (cursor: number) => loadOlderMessages(session, groupId, cursor),
    onError: showErrorToast,
  });
  useEffect(() => () => pruneMessageCache(session.queryClient, groupId), [session, groupId]);

  function loadOlder(): void {
    const cursor = query.data?.next;
    if (cursor && !isOffline && !olderPage.isPending) olderPage.mutate(cursor);
  }

  return { ...toQueryResult(query, query.data), loadOlder, isLoadingOlder: olderPage.isPending };
}
