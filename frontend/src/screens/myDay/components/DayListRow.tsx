import { clockTimeIn, type MyDay } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../components/SectionHeading';
import { useTimeZoneLookup } from '../../../hooks/useServices';
import { formatDateHeading } from '../../../utils/dateLabels';
import type { DayOwner } from '../hooks/useDayOwner';
import type { DayRow } from '../model/dayRows';
import { NowMarker } from './NowMarker';
import { TaskRow } from './TaskRow';
import { TimelineRow } from './TimelineRow';

interface Props {
  row: DayRow;
  day: MyDay;
  now: number;
  isToday: boolean;
  owner: DayOwner;
}

export function DayListRow({ row, day, now, isToday, owner }: Props) {
  const { t } = useTranslation();
  const getTimeZone = useTimeZoneLookup();
  switch (row.kind) {
    case 'timelineHeading':
      return <SectionHeading title={isToday ? t('common.today') : formatDateHeading(day.date, 'weekday')} />;
    case 'nowMarker':
      return <NowMarker time={clockTimeIn(now, getTimeZone(day.serviceIds[0]))} />;
    case 'timelineEntry':
      return <TimelineRow day={day} entry={row.entry} phase={row.phase} canPlan={owner.canPlan} />;
    case 'tasksHeading':
      return (
        <SectionHeading
          title={t(owner.isSelf ? 'dayTasks.own' : 'dayTasks.others')}
          trailing={row.total > 0 && t('dayTasks.doneCount', { done: row.done, total: row.total })}
        />
      );
    case 'task':
      return <TaskRow day={day} entry={row.entry} />;
  }
}
