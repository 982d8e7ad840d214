import type { AppNotification, NotificationKind } from '@dagsro/contract';

/** What is needed to open a notification or reminder. All values are strings, as `PushMessage.data` requires. */
export type NotificationLink = {
  kind: NotificationKind | 'itemReminder' | 'taskReminder';
  serviceId: string;
  targetId: string;
  date: string;
  /** The stored notification to mark as read. Empty for a reminder. */
  notificationId: string;
};

export function toNotificationLink({
  id,
  kind,
  serviceId,
  targetId,
  params,
}: AppNotification): NotificationLink {
  return { kind, serviceId, targetId: targetId ?? '', date: String(params.date ?? ''), notificationId: id };
}
