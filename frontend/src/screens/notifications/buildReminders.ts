import { clockTimeIn, dateIn, MINUTE_MS, type MyDay } from '@dagsro/contract';
import { i18n } from '../../i18n';
import type { Reminder } from '../../services/device/types';
import type { NotificationLink } from './notificationLink';

/** The timed items of `day` that will take place: not cancelled, closed or in an away period. */
function listTimedItems({ timeline, tasks }: MyDay) {
  const timelineItems = timeline
    .filter(({ cancelled }) => !cancelled)
    .map((item) => ({ ...item, kind: 'itemReminder' as const }));
  const timedTasks = tasks.flatMap((task) =>
    task.dueAt && task.status === 'open'
      ? { ...task, startsAt: task.dueAt, place: null, kind: 'taskReminder' as const }
      : [],
  );
  return [...timelineItems, ...timedTasks].filter(({ away }) => !away);
}

/** One reminder `leadMinutes` before each timed item of `days`, earliest first. */
export function buildReminders(
  days: MyDay[],
  leadMinutes: number,
  getTimeZone: (serviceId: string) => string,
): Reminder[] {
  // An item that passes midnight is listed on two days.
  const itemsById = new Map(days.flatMap(listTimedItems).map((item) => [item.id, item]));
  const reminders = [...itemsById.values()].map(({ id, kind, serviceId, title, startsAt, place }) => {
    const timeZone = getTimeZone(serviceId);
    const timeText = i18n.t('reminders.startsAt', { time: clockTimeIn(startsAt, timeZone) });
    const data: NotificationLink = {
      kind,
      serviceId,
      targetId: id,
      date: dateIn(startsAt, timeZone),
      notificationId: '',
    };
    return {
      id,
      title,
      body: place ? `${timeText} · ${place}` : timeText,
      channelName: i18n.t('reminders.channel'),
      data,
      at: Date.parse(startsAt) - leadMinutes * MINUTE_MS,
    };
  });
  return reminders.sort((a, b) => a.at - b.at);
}
