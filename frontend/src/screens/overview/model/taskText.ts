import { clockTimeIn, dateIn, daysBetween, isOwnTask, MINUTE_MS } from '@dagsro/contract';
import type { IconName } from '../../../components/Icon';
import { i18n } from '../../../i18n';
import type { Tone } from '../../../theme/colors';
import { formatDateHeading, formatInstant } from '../../../utils/dateLabels';
import { dateText } from '../../../utils/dateText';
import { joinDetails } from '../../../utils/joinText';
import { getFirstName } from '../../../utils/names';
import type { TaskEntry } from './entries';

export interface Flag {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** What a row shows under its title, in this order. */
export interface Summary {
  status?: Flag;
  text: string;
  isRepeating?: boolean;
  flags?: Flag[];
}

/** Up to this delay, a timed task from the previous date still shows its time, as on a night shift. */
const MAX_HOURS_SHOWN = 12;

export const getAwayFlag = (): Flag => ({
  label: i18n.t('staffTask.away'),
  icon: 'bag-suitcase',
  tone: 'sky',
});

/** `date` in words, or undefined if it equals `listDate`. */
export function formatOtherDate(date: string, listDate?: string): string | undefined {
  return date === listDate ? undefined : formatDateHeading(date, 'short');
}

function formatDelay({ date, dueAt, timeZone }: TaskEntry, now: number): string {
  const daysLate = daysBetween(date, dateIn(now, timeZone));
  if (dueAt) {
    const time = clockTimeIn(dueAt, timeZone);
    const minutes = Math.ceil((now - Date.parse(dueAt)) / MINUTE_MS);
    const hours = Math.floor(minutes / 60);
    if (hours < 1) return i18n.t('staffTask.minutesLate', { time, minutes });
    if (daysLate === 0 || hours < MAX_HOURS_SHOWN) return i18n.t('staffTask.hoursLate', { time, hours });
  }
  if (daysLate === 1) return i18n.t('staffTask.sinceYesterday');
  return i18n.t('staffTask.sinceDate', { date: dateText(date, 'short', i18n.language) });
}

function listFlags({ important, isOffShift, assigneeName = '', away, missedCount }: TaskEntry): Flag[] {
  const flags: Flag[] = [];
  if (important) flags.push({ label: i18n.t('staffTask.important'), icon: 'flag', tone: 'pink' });
  if (isOffShift) {
    const label = i18n.t('staffTask.offShift', { name: getFirstName(assigneeName) });
    flags.push({ label, icon: 'account-alert', tone: 'warning' });
  }
  if (away) flags.push(getAwayFlag());
  if (missedCount) {
    const label = i18n.t('overview.missedCount', { count: missedCount });
    flags.push({ label, icon: 'history', tone: 'neutral' });
  }
  return flags;
}

interface SummaryOptions {
  now: number;
  /** The task's date is omitted if it equals this. */
  listDate?: string;
  extraDetail?: string;
}

/** Who closed `task` and when or, while it is open, when it is due, its progress and its warnings. */
export function summarizeTask(task: TaskEntry, { now, listDate, extraDetail }: SummaryOptions): Summary {
  if (task.status !== 'open') {
    const outcome = task.status === 'skipped' ? (task.skipReason ?? 'other') : task.status;
    const name = getFirstName(task.doneByName ?? i18n.t('staffTask.system'));
    const when = task.doneAt && formatInstant(task.doneAt, task.timeZone, now);
    return { text: i18n.t(`staffTask.outcome.${outcome}`, { name, when }) };
  }

  const flags = listFlags(task);
  const text = joinDetails([
    isOwnTask(task) && i18n.t('staffTask.ownTask'),
    task.stepCount > 0 && i18n.t('staffTask.stepProgress', { done: task.stepsDone, count: task.stepCount }),
    extraDetail,
  ]);
  if (task.state === 'overdue')
    return { status: { label: formatDelay(task, now), icon: 'alert-circle', tone: 'error' }, text, flags };

  const date = formatOtherDate(task.date, listDate);
  const time = task.dueAt && clockTimeIn(task.dueAt, task.timeZone);
  if (task.state === 'missed') {
    const label = joinDetails([i18n.t('staffTask.missed'), date, time]);
    return { status: { label, icon: 'history', tone: 'warning' }, text, flags };
  }
  return {
    text: joinDetails([date, time ?? i18n.t('staffTask.anyTime'), text]),
    isRepeating: task.seriesId !== null,
    flags,
  };
}
