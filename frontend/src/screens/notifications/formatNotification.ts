import type { AppNotification, ChangeKind } from '@dagsro/contract';
import { i18n } from '../../i18n';
import { dateText } from '../../utils/dateText';

/** The title and date of the item that a notification is about, such as "Dentist, Friday 12 February". */
function formatItem({ title, date, count = 1 }: AppNotification['params']): string {
  const otherCount = Number(count) - 1;
  const name = otherCount > 0 ? i18n.t('notifications.andMore', { title, count: otherCount }) : title;
  return `${name}, ${dateText(String(date), 'long', i18n.language)}`;
}

/** A relatives group has its citizen's name, which alone would read as the message's sender. */
function formatGroup({ groupName, groupKind }: AppNotification['params']): string {
  if (groupKind === 'relatives') return i18n.t('notifications.relativesGroup', { name: groupName });
  return String(groupName);
}

export function formatNotification({ kind, params }: AppNotification): { title: string; body: string } {
  const { t } = i18n;
  switch (kind) {
    case 'planChanged':
      return {
        title: t(`notifications.planChanged.${params.change as ChangeKind}`),
        body: formatItem(params),
      };
    case 'taskAssigned':
      return {
        title: t('notifications.taskAssigned', { name: params.byName, count: Number(params.count) }),
        body: formatItem(params),
      };
    case 'activityDeleted':
    case 'bookingCancelled':
      return { title: t(`notifications.${kind}`), body: formatItem(params) };
    case 'message':
      return { title: t('notifications.message'), body: formatGroup(params) };
    case 'missedCall':
      return { title: t('notifications.missedCall'), body: String(params.byName) };
    case 'devicePaired':
    case 'deviceSignedOut':
      return {
        title: t(`notifications.${kind}`),
        body: t(`notifications.${kind}Body`, { byName: params.byName, citizenName: params.citizenName }),
      };
  }
}
