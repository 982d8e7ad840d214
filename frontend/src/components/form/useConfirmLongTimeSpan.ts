import { useTranslation } from 'react-i18next';
import { measureTimeSpan, type TimeSpan } from '../../utils/timeSpan';
import { useConfirm } from '../ConfirmProvider';

const MAX_UNCONFIRMED_HOURS = 12;

/** Returns a function that resolves to false if the span is over 12 hours and the user does not confirm it. */
export function useConfirmLongTimeSpan(): (timeSpan: TimeSpan) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (timeSpan) => {
    const durationMinutes = measureTimeSpan(timeSpan)?.durationMinutes ?? 0;
    if (durationMinutes <= MAX_UNCONFIRMED_HOURS * 60) return true;
    const duration = { hours: Math.floor(durationMinutes / 60), minutes: durationMinutes % 60 };
    const isConfirmed = await confirm({
      title: t(duration.minutes === 0 ? 'timeSpan.longHours' : 'timeSpan.longHoursAndMinutes', duration),
      message: t('timeSpan.longMessage'),
      choices: [{ value: true, label: t('timeSpan.saveAnyway') }],
      dismissLabel: t('common.keepEditing'),
    });
    return isConfirmed === true;
  };
}
