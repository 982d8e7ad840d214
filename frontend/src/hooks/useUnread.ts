import { api, type FeedTool } from '@dagsro/contract';
import { useEffect } from 'react';
import { useSendRequest } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useIsScreenActive } from './useIsScreenActive';
import { useOffline } from './useOffline';

/** A failed request only leaves the badge visible, and the next visit repeats it. */
const ignoreError = () => undefined;

export const useUnreadCounts = () => useApiQuery(api.unread.list, {}).data?.items ?? [];

function useCanMarkRead(): boolean {
  const isOffline = useOffline();
  return useIsScreenActive() && !isOffline;
}

/** Clears the Home badge of `tool` while the calling screen is active. */
export function useMarkFeedRead(serviceId: string, tool: FeedTool): void {
  const sendRequest = useSendRequest();
  const canMarkRead = useCanMarkRead();
  const through = useUnreadCounts().find(
    (item) => item.serviceId === serviceId && item.tool === tool,
  )?.latestSequence;
  useEffect(() => {
    if (canMarkRead && through)
      sendRequest(api.unread.markRead, { serviceId, tool, through }).catch(ignoreError);
  }, [canMarkRead, sendRequest, serviceId, tool, through]);
}

/** Marks the messages up to the sequence `through` as read while the calling screen is active. */
export function useMarkGroupRead(groupId: string, through: number | undefined): void {
  const sendRequest = useSendRequest();
  const canMarkRead = useCanMarkRead();
  useEffect(() => {
    if (canMarkRead && through) sendRequest(api.groups.markRead, { groupId, through }).catch(ignoreError);
  }, [canMarkRead, sendRequest, groupId, through]);
}
