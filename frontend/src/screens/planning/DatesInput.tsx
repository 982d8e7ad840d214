import { datesFrom } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarSheet } from '../../components/inputs/CalendarSheet';
import { MultiChoiceChips } from '../../components/inputs/MultiChoiceChips';
import { formatDateHeading } from '../../utils/dateLabels';
import { dateText } from '../../utils/dateText';
import { AddFieldButton } from './AddFieldButton';

/** From `firstDate` through the same weekday of the next week. */
const SUGGESTED_DATE_COUNT = 8;

interface Props {
  label: string;
  firstDate: string;
  value: string[];
  error?: string;
  onChange: (dates: string[]) => void;
}

/** Selects several dates, from chips for the nearest ones and from a calendar for any other. */
export function DatesInput({ firstDate, ...input }: Props) {
  const { t, i18n } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dates = [...new Set([...datesFrom(firstDate, SUGGESTED_DATE_COUNT), ...input.value])].sort();
  const options = dates.map((date) => ({
    value: date,
    label: formatDateHeading(date, 'short'),
    accessibilityLabel: dateText(date, 'long', i18n.language),
  }));
  return (
    <>
      <MultiChoiceChips {...input} options={options} />
      <AddFieldButton label={t('copyDay.anotherDate')} onPress={() => setIsCalendarOpen(true)} />
      <CalendarSheet
        visible={isCalendarOpen}
        value={input.value.at(-1) ?? firstDate}
        onPick={(date) => input.onChange([...new Set([...input.value, date])])}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}
