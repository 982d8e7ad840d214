import { api } from '@dagsro/contract';
import { usePagedQuery } from '../../hooks/useApiQuery';

export function useNotificationsQuery() {
  const query = usePagedQuery(api.notifications.list, {});
  return { ...query, unreadCount: query.pages?.[0]?.unread ?? 0 };
}
