import { api } from '@dagsro/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import { useOffline } from '../../hooks/useOffline';
import { useAppDispatch, useAppSelector } from '../../store';
import { notificationsDisplayed } from '../../store/push';
import { formatNotification } from './formatNotification';
import { toNotificationLink, type NotificationLink } from './notificationLink';
import { useNotificationsQuery } from './useNotificationsQuery';
import { useOpenNotification } from './useOpenNotification';

/** After a long absence only the newest are displayed by the system. The tab lists all of them. */
const MAX_DISPLAYED_AT_ONCE = 5;

/** Registers the session with the device and the server. Returns true once the permission prompt is over. */
function usePushRegistration(): boolean {
  const { push, info } = useDevice();
  const { id: token, client } = useSession();
  const offline = useOffline();
  const [isRegistered, setIsRegistered] = useState(false);

  useEffect(() => {
    void push.register(token).then(() => setIsRegistered(true));
  }, [push, token]);

  useEffect(() => {
    // A failed request is repeated after the next reconnect or restart.
    if (!offline)
      client
        .callEndpoint(api.notifications.registerDevice, { token, platform: info.platform })
        .catch(() => undefined);
  }, [client, info, offline, token]);

  return isRegistered;
}

/** Displays each unread notification once through the PushService, and opens the ones that are tapped. */
export function usePushNotifications(): void {
  const { t } = useTranslation();
  const { push } = useDevice();
  const dispatch = useAppDispatch();
  const displayedIds = useAppSelector((state) => state.push.displayedIds);
  const isRegistered = usePushRegistration();
  const firstPage = useNotificationsQuery().pages?.[0];
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(() => push.onMessage((data) => openNotification(data as NotificationLink)), [push]);

  useEffect(() => {
    if (!isRegistered || !firstPage) return;
    const unread = firstPage.items.filter(({ readAt }) => readAt === null);
    const undisplayed = unread.filter(({ id }) => !displayedIds.includes(id));
    if (undisplayed.length === 0) return;
    dispatch(notificationsDisplayed(unread.map(({ id }) => id)));
    for (const notification of undisplayed.slice(0, MAX_DISPLAYED_AT_ONCE).reverse()) {
      void push.show({
        // The system replaces a displayed notification that has the same id.
        id: `${notification.kind}:${notification.targetId ?? notification.id}`,
        ...formatNotification(notification),
        channelName: t('notifications.channel'),
        data: toNotificationLink(notification),
      });
    }
  }, [dispatch, displayedIds, firstPage, isRegistered, push, t]);
}
