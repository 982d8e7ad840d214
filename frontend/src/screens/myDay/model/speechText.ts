import { clockTimeIn, MINUTE_MS, type PlanChange } from '@dagsro/contract';
import { i18n } from '../../../i18n';
import { formatDateHeading } from '../../../utils/dateLabels';
import { joinSentences } from '../../../utils/joinText';
import { getFirstName } from '../../../utils/names';
import { isTaskEntry, type DayEntry } from './dayEntries';
import { formatCompanion, getNextTitle, getPresenceLabel } from './entryText';
import { getChangeTitle, listChangeDetails } from './planChanges';
import type { Interval, NowAndNext } from './schedule';
import type { StaffPresence } from './staffPresence';

const MAX_COUNTDOWN_MINUTES = 90;

/** The time until the end of `interval`, in minutes or in rounded hours. */
export function getRemainingTime({ end }: Interval, now: number) {
  const minutes = Math.ceil((end - now) / MINUTE_MS);
  const unit = minutes > MAX_COUNTDOWN_MINUTES ? 'hours' : 'minutes';
  const count = unit === 'hours' ? Math.round(minutes / 60) : minutes;
  return {
    count,
    unitText: i18n.t(`dayCountdown.${unit}`),
    speech: i18n.t(`dayCountdown.${unit}Left`, { count }),
  };
}

function getTimeSpeech({ start, end, timeZone }: DayEntry): string | null {
  if (start === null) return null;
  if (end === null) return i18n.t('daySpeech.at', { time: clockTimeIn(start, timeZone) });
  return i18n.t('daySpeech.range', { start: clockTimeIn(start, timeZone), end: clockTimeIn(end, timeZone) });
}

export function getEntrySpeech(entry: DayEntry): string {
  const { title, task } = entry;
  if (entry.cancelled) return joinSentences([i18n.t('ticks.cancelled', { title }), entry.cancelReason]);
  if (task && task.status !== 'open') return joinSentences([i18n.t(`ticks.${task.status}`, { title })]);
  return joinSentences([
    title,
    getTimeSpeech(entry),
    entry.companion && formatCompanion(entry.companion),
    entry.place,
    entry.away && i18n.t('myDay.away'),
  ]);
}

export function getNowAndNextSpeech({ current, next, countdown }: NowAndNext, now: number): string {
  const companion = current?.entry.companion;
  return joinSentences([
    `${i18n.t('myDay.now')}: ${current?.entry.title ?? i18n.t('myDay.freeTime')}`,
    companion && formatCompanion(companion),
    current?.entry.place,
    current?.entry.note,
    countdown && getRemainingTime(countdown, now).speech,
    next && `${i18n.t('myDay.next')}: ${getNextTitle(next, now)}`,
  ]);
}

export function getChangeSpeech(change: PlanChange, today: string, timeZone: string): string {
  const details = listChangeDetails(change, { today, timeZone, dateStyle: 'long' });
  return joinSentences([
    getChangeTitle(change),
    ...details.map(({ before, after }) =>
      before ? i18n.t('daySpeech.beforeAndAfter', { before, after }) : after,
    ),
  ]);
}

export function getDaySpeech(date: string, entries: DayEntry[], staff: StaffPresence[], now: number): string {
  const tasks = entries.filter(isTaskEntry);
  return joinSentences([
    formatDateHeading(date, 'long'),
    entries.length === 0 && i18n.t('dayWeek.empty'),
    ...entries.filter((entry) => !isTaskEntry(entry)).map(getEntrySpeech),
    tasks.length > 0 && i18n.t('dayTasks.others'),
    ...tasks.map(getEntrySpeech),
    staff.length > 0 && i18n.t('daySpeech.staff'),
    ...staff.map(
      (presence) => `${getFirstName(presence.person.displayName)}: ${getPresenceLabel(presence, now)}`,
    ),
  ]);
}
