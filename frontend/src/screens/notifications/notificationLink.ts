import type { AppNotification, NotificationKind } from '@dagsro/contract';

/** What is needed to open a notification or reminder. All values are strings, as `PushMessage.data` requires. */
export type NotificationLink = {
  kind: NotificationKind | 'itemReminder' | 'taskReminder';
  serviceId: string;
  /** Empty if there is no single target to open. */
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
  const isAboutWholeDay = kind === 'planChanged' && (params.change === 'removed' || Number(params.count) > 1);
  return {
    kind,
    serviceId,
    targetId: isAboutWholeDay ? '' : (targetId ?? ''),
    date: String(params.date ?? ''),
    notificationId: id,
  };
}
