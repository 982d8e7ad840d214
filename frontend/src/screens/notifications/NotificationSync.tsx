import { usePushNotifications } from './usePushNotifications';
import { useReminders } from './useReminders';

/** Renders nothing. As a leaf component, its queries do not re-render the navigator. */
export function NotificationSync() {
  usePushNotifications();
  useReminders();
  return null;
}
