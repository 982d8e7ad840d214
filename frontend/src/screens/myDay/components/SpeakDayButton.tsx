import type { MyDay } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { SpeakButton } from '../../../components/SpeakButton';
import { useNow } from '../../../hooks/useNow';
import { useTimeZoneLookup } from '../../../hooks/useServices';
import type { DayEntry } from '../model/dayEntries';
import { getDaySpeech } from '../model/speechText';
import { listStaffPresence } from '../model/staffPresence';

export function SpeakDayButton({ day, entries }: { day: MyDay; entries: DayEntry[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const staff = listStaffPresence(day, now, useTimeZoneLookup());
  return (
    <SpeakButton
      key={day.date}
      label={t('myDay.readDay')}
      text={getDaySpeech(day.date, entries, staff, now)}
    />
  );
}
