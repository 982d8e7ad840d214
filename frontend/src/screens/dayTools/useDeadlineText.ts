import { clockTimeIn, dateIn } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { dateText } from '../../utils/dateText';

/** Describes when sign-up closes, or that `deadline` has passed. */
export function useDeadlineText(deadline: string, timeZone: string): string {
  const { t, i18n } = useTranslation();
  const now = useNow();
  if (now >= Date.parse(deadline)) return t('signup.deadlinePassed');
  const date = dateIn(deadline, timeZone);
  const time = clockTimeIn(deadline, timeZone);
  if (date === dateIn(now, timeZone)) return t('signup.closesToday', { time });
  return t('signup.closesOn', { time, date: dateText(date, 'short', i18n.language) });
}
