import { clockTimeIn, dateIn, daysBetween, MINUTE_MS } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Aside } from '../../../components/Aside';
import { Chip } from '../../../components/Chip';
import { useNow } from '../../../hooks/useNow';
import { capitalised, dateText } from '../../../utils/dateText';
import { getFirstName } from '../../../utils/names';
import type { TaskEntry } from '../model/entries';
import { useInstantText } from '../useInstantText';

/** Up to this delay, a timed task from the previous date still shows its time, as on a night shift. */
const MAX_HOURS_SHOWN = 12;

function OverdueChip({ task: { date, dueAt, timeZone } }: { task: TaskEntry }) {
  const { t, i18n } = useTranslation();
  const now = useNow();

  function getLabel(): string {
    const daysLate = daysBetween(date, dateIn(now, timeZone));
    if (dueAt) {
      const time = clockTimeIn(dueAt, timeZone);
      const minutes = Math.ceil((now - Date.parse(dueAt)) / MINUTE_MS);
      const hours = Math.floor(minutes / 60);
      if (hours < 1) return t('staffTask.minutesLate', { time, minutes });
      if (daysLate === 0 || hours < MAX_HOURS_SHOWN) return t('staffTask.hoursLate', { time, hours });
    }
    if (daysLate === 1) return t('staffTask.sinceYesterday');
    return t('staffTask.sinceDate', { date: dateText(date, 'short', i18n.language) });
  }

  return <Chip tone="error" icon="alert-circle" label={getLabel()} />;
}

function OutcomeText({ task }: { task: TaskEntry }) {
  const { t } = useTranslation();
  const formatInstant = useInstantText(task.timeZone);
  if (task.status === 'open' || !task.doneAt) return null;
  const outcome = task.status === 'skipped' ? (task.skipReason ?? 'other') : task.status;
  return (
    <Aside>
      {t(`staffTask.outcome.${outcome}`, {
        name: getFirstName(task.doneByName ?? t('staffTask.system')),
        when: formatInstant(task.doneAt),
      })}
    </Aside>
  );
}

/** When `task` is due, how late it is, or who closed it. Its date is shown if it differs from `listDate`. */
export function TaskStatus({ task, listDate }: { task: TaskEntry; listDate?: string }) {
  const { t, i18n } = useTranslation();
  if (task.status !== 'open') return <OutcomeText task={task} />;
  if (task.state === 'overdue') return <OverdueChip task={task} />;

  const date = task.date !== listDate && capitalised(dateText(task.date, 'short', i18n.language));
  const time = task.dueAt && clockTimeIn(task.dueAt, task.timeZone);
  if (task.state === 'missed') {
    const label = [t('staffTask.missed'), date, time].filter(Boolean).join(' · ');
    return <Chip tone="warning" icon="history" label={label} />;
  }
  return <Aside>{[date, time ?? t('staffTask.anyTime')].filter(Boolean).join(' · ')}</Aside>;
}
