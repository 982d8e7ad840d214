import type { Activity } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { useMembership } from '../../hooks/useServices';
import { capitalised, dateText } from '../../utils/dateText';
import { formatTimeRange } from '../../utils/timeRangeText';

export function useActivityText(activity: Activity) {
  const { t, i18n } = useTranslation();
  const { serviceId, date, capacity, freeSpots } = activity;
  const { timeZone } = useMembership(serviceId);
  const today = useToday(timeZone);

  function getSpotsText(): string {
    if (capacity === null) return t('activities.unlimited');
    if (freeSpots === 0) return t('activities.full', { count: capacity });
    return t('activities.freeSpots', { freeSpots, count: capacity });
  }

  return {
    dayText: date === today ? t('common.today') : capitalised(dateText(date, 'long', i18n.language)),
    timeText: formatTimeRange(activity, timeZone),
    spotsText: getSpotsText(),
  };
}
