import { latest, type Member } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { PeopleSheet } from '../../../components/form/PeopleSheet';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { useOffline } from '../../../hooks/useOffline';
import { useTimeZoneLookup } from '../../../hooks/useServices';
import { findShifts, formatShifts } from '../model/shifts';
import { useOverviewQuery } from '../overviewQueries';

interface Props {
  serviceId: string;
  /** The tasks' date. Colleagues are listed with their shifts on it, or on today for a past date. */
  date: string;
  assigneeUserId?: string | null;
  onSelect: (assigneeUserId: string | null) => void;
  onClose: () => void;
}

export function ReassignSheet({ serviceId, date, assigneeUserId, ...sheet }: Props) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const getTimeZone = useTimeZoneLookup();
  const shifts = useOverviewQuery(latest(useLocalToday(), date)).data?.shifts ?? [];
  const hasRoster = shifts.some((shift) => shift.serviceId === serviceId);

  function getShiftText({ id }: Member): string {
    const times = formatShifts(findShifts(shifts, serviceId, id), getTimeZone);
    return times ? t('staffTask.onShift', { times }) : t('staffTask.noShift');
  }

  return (
    <PeopleSheet
      {...sheet}
      serviceId={serviceId}
      roles={['staff']}
      title={t('staffTask.reassignTo')}
      selectedIds={assigneeUserId ? [assigneeUserId] : []}
      disabled={isOffline}
      getSubtitle={hasRoster ? getShiftText : undefined}
    />
  );
}
