import { api, toolsFor, type Membership } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '../../contexts/me';
import { useSendRequest } from '../../hooks/useApiMutation';
import type { Routes } from '../../navigation/routes';
import type { NotificationLink } from './notificationLink';

type Destination = { [Name in keyof Routes]: { screen: Name; params: Routes[Name] } }[keyof Routes];

const NOTIFICATION_LIST: Destination = { screen: 'Notifications', params: undefined };

function getDestination(
  { kind, serviceId, targetId, date }: NotificationLink,
  membership: Membership,
  userId: string,
): Destination {
  const dayItem: Destination = { screen: 'DayItem', params: { userId, date, id: targetId } };
  const taskDetail: Destination = { screen: 'TaskDetail', params: { id: targetId } };
  switch (kind) {
    case 'itemReminder':
      return dayItem;
    case 'taskReminder':
      return membership.role === 'staff' ? taskDetail : dayItem;
    case 'taskAssigned':
      return taskDetail;
    case 'planChanged':
    case 'activityDeleted':
    case 'bookingCancelled':
      if (!toolsFor(membership).includes('myDay')) return NOTIFICATION_LIST;
      // Both screens show the change with its OK button.
      return kind === 'planChanged' && targetId
        ? dayItem
        : { screen: 'CitizenDay', params: { userId, date } };
    case 'message':
      return { screen: 'Chat', params: { groupId: targetId } };
    case 'missedCall':
      return { screen: 'Calls', params: { serviceId } };
    case 'devicePaired':
    case 'deviceSignedOut':
      return { screen: 'Devices', params: { serviceId, citizenId: targetId } };
  }
}

/** Returns a function that marks a notification as read and opens its target on the Notifications tab. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const navigation = useNavigation();
  const { user, memberships } = useMe();
  const sendRequest = useSendRequest();

  return (link) => {
    // On failure, for example offline, the notification stays unread and its target still opens.
    if (link.notificationId)
      sendRequest(api.notifications.markRead, { id: link.notificationId }).catch(() => undefined);
    const membership = memberships.find(({ serviceId }) => serviceId === link.serviceId);
    const destination = membership ? getDestination(link, membership, user.id) : NOTIFICATION_LIST;
    // `initial: false` keeps the list below the destination when the tab is mounted for the first time.
    const params = { ...destination, initial: destination === NOTIFICATION_LIST };
    navigation.navigate('Tabs', { screen: 'NotificationsTab', params }, { pop: true });
  };
}
