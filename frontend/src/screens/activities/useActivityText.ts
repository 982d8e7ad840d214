import type { Activity } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { useMembership } from '../../hooks/useServices';
import { formatDayLabel } from '../../utils/dateLabels';
import { formatTimeRange } from '../../utils/timeRangeText';

export function useActivityText(activity: Activity) {
  const { t } = useTranslation();
  const { serviceId, date, capacity, freeSpots } = activity;
  const { timeZone } = useMembership(serviceId);
  const today = useToday(timeZone);

  function getSpotsText(): string {
    if (capacity === null) return t('activities.unlimited');
    if (freeSpots === 0) return t('activities.full', { count: capacity });
    return t('activities.freeSpots', { freeSpots, count: capacity });
  }

  return {
    dayText: formatDayLabel(date, today, 'long'),
    timeText: formatTimeRange(activity, timeZone),
    spotsText: getSpotsText(),
  };
}
