import { clockTimeIn, dateIn } from '@dagsro/contract';
import { i18n } from '../../../i18n';
import { formatDateHeading } from '../../../utils/dateLabels';
import { dateText } from '../../../utils/dateText';
import { joinDetails, joinLabelParts } from '../../../utils/joinText';
import { getFirstName } from '../../../utils/names';
import type { DayEntry, TaskEntry } from './dayEntries';
import type { NowAndNext, Slot } from './schedule';
import type { StaffPresence } from './staffPresence';

export const formatCompanion = ({ displayName }: { displayName: string }) =>
  i18n.t('myDay.withPerson', { name: getFirstName(displayName) });

export function formatEntryTime({ start, end, timeZone }: DayEntry): string {
  if (start === null) return i18n.t('myDay.anyTime');
  const startTime = clockTimeIn(start, timeZone);
  return end === null ? startTime : `${startTime}–${clockTimeIn(end, timeZone)}`;
}

/** Set only for an entry that crosses midnight, since a nightly one is listed twice a day with equal times. */
export function formatOvernightStartDay({ start, end, timeZone }: DayEntry): string | undefined {
  if (start === null || end === null) return undefined;
  const startDate = dateIn(start, timeZone);
  return startDate === dateIn(end, timeZone) ? undefined : formatDateHeading(startDate, 'weekday');
}

/** Identifies `entry` in accessibility labels. A title alone can occur several times a day. */
export const getEntryLabel = (entry: DayEntry) =>
  joinLabelParts([entry.title, formatOvernightStartDay(entry), formatEntryTime(entry)]);

const formatEndTime = (end: number, timeZone: string) =>
  i18n.t('myDay.until', { time: clockTimeIn(end, timeZone) });

/** The second line of a timeline row. */
export function getEntrySubtitle(entry: DayEntry): string {
  if (entry.cancelled) return entry.cancelReason ?? '';
  return joinDetails([
    entry.end !== null && formatEndTime(entry.end, entry.timeZone),
    entry.companion && formatCompanion(entry.companion),
    entry.place,
    entry.type === 'meal' && entry.note,
    entry.type === 'booking' && i18n.t('myDay.booked'),
  ]);
}

/** The second line of a task row in the list of `date`. */
export function getTaskSubtitle(entry: TaskEntry, date: string): string {
  const { task, timeZone } = entry;
  if (task.status === 'cancelled') return task.cancelReason ?? '';
  if (task.status === 'skipped') return i18n.t('dayTasks.skipped');
  if (task.doneAt) return i18n.t('dayTasks.doneAt', { time: clockTimeIn(task.doneAt, timeZone) });
  return joinDetails([
    task.date < date
      ? i18n.t('dayTasks.from', { date: dateText(task.date, 'short', i18n.language) })
      : formatEntryTime(entry),
    task.stepCount > 1 && i18n.t('dayTasks.stepCount', { done: task.stepsDone, total: task.stepCount }),
  ]);
}

export function getNowSubtitle({ current, next, countdown }: NowAndNext): string {
  const slot = current ?? next;
  if (!slot || !countdown) return i18n.t('myDay.nothingMore');
  const companion = current?.entry.companion;
  const endTime = formatEndTime(countdown.end, slot.entry.timeZone);
  return companion ? `${endTime}\n${formatCompanion(companion)}` : endTime;
}

/** The title with its start time, unless the slot has already started. */
export function getNextTitle({ entry: { title, timeZone }, start }: Slot, now: number): string {
  if (start <= now) return title;
  const isToday = dateIn(start, timeZone) === dateIn(now, timeZone);
  return i18n.t(isToday ? 'myDay.titleAt' : 'myDay.titleTomorrowAt', {
    title,
    time: clockTimeIn(start, timeZone),
  });
}

export function getPresenceLabel({ period, start, timeZone }: StaffPresence, now: number): string {
  if (period !== 'night') return i18n.t(`dayStaff.${period}`, { time: clockTimeIn(start, timeZone) });
  return i18n.t(dateIn(start, timeZone) === dateIn(now, timeZone) ? 'dayStaff.tonight' : 'dayStaff.atNight');
}
