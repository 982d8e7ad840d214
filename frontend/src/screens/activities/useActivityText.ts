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
  return {
    dayText: date === today ? t('common.today') : capitalised(dateText(date, 'long', i18n.language)),
    timeText: formatTimeRange(activity, timeZone),
    spotsText:
      capacity === null
        ? t('activities.unlimited')
        : t('activities.freeSpots', { freeSpots, count: capacity }),
  };
}
