import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useOffline } from '../../hooks/useOffline';
import { ListScreen } from '../../layouts/ListScreen';
import { toNotificationLink } from './notificationLink';
import { NotificationRow } from './NotificationRow';
import { useNotificationsQuery } from './useNotificationsQuery';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const offline = useOffline();
  const openNotification = useOpenNotification();
  const markAllRead = useApiMutation(api.notifications.markAllRead);
  const latestSequence = query.data?.[0]?.sequence ?? 0;
  const hasUnread = query.unreadCount > 0;

  return (
    <ListScreen
      title={t('tabs.notifications')}
      subtitle={hasUnread ? t('notifications.unreadCount', { count: query.unreadCount }) : undefined}
      actions={
        hasUnread && (
          <IconButton
            icon="check-all"
            tone="lilac"
            label={t('notifications.markAllRead')}
            disabled={offline}
            onPress={() => markAllRead.mutate({ through: latestSequence })}
          />
        )
      }
      query={query}
      items={query.data}
      empty={{ icon: 'bell-outline', title: t('notifications.empty'), hint: t('notifications.emptyHint') }}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(toNotificationLink(notification))}
        />
      )}
    />
  );
}
