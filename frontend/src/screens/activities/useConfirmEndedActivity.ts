import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ConfirmProvider';
import { hasTimeSpanEnded, type DatedTimeSpan } from '../../utils/timeSpan';

/**
 * Returns a function that resolves to false if the span has ended and the user does not confirm it. The list
 * omits ended activities, so a mistyped date could not be corrected there.
 */
export function useConfirmEndedActivity(timeZone: string): (timeSpan: DatedTimeSpan) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (timeSpan) => {
    if (!hasTimeSpanEnded(timeSpan, Date.now(), timeZone)) return true;
    const isConfirmed = await confirm({
      title: t('activities.endedTitle'),
      message: t('activities.endedMessage'),
      choices: [{ value: true, label: t('timeSpan.saveAnyway') }],
      dismissLabel: t('common.keepEditing'),
    });
    return isConfirmed === true;
  };
}
