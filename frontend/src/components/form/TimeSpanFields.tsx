import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiForm } from '../../hooks/useApiForm';
import { addClockMinutes, measureTimeSpan, type TimeSpan } from '../../utils/timeSpan';
import { TimeInput } from '../inputs/TimeInput';
import { FieldRow } from './FieldRow';
import { DateField } from './fields';
import { useField, type FieldBinding } from './useField';

interface Props<Values extends TimeSpan> {
  form: ApiForm<Values>;
  /** If set, `endTime` follows `startTime` at this distance until the user enters another one. */
  durationMinutes?: number;
}

/** The form's `date`, `startTime` and `endTime`. Call `useConfirmLongTimeSpan`'s function before saving. */
export function TimeSpanFields<Values extends TimeSpan & { date: string }>({
  form,
  durationMinutes,
}: Props<Values>) {
  // TypeScript cannot resolve the field paths of a generic `Values`.
  type Name = FieldBinding<Values, string>['name'];
  const { t } = useTranslation();
  const { input: start, ref: startRef } = useField<Values, string>({ form, name: 'startTime' as Name });
  const { input: end, ref: endRef } = useField<Values, string>({ form, name: 'endTime' as Name });
  const endsNextDay = measureTimeSpan({ startTime: start.value, endTime: end.value })?.endsNextDay;
  const [isEndEdited, setIsEndEdited] = useState(false);

  function changeStartTime(startTime: string): void {
    start.onChange(startTime);
    if (isEndEdited || durationMinutes === undefined) return;
    end.onChange(addClockMinutes(startTime, durationMinutes) ?? end.value);
  }

  function changeEndTime(endTime: string): void {
    setIsEndEdited(true);
    end.onChange(endTime);
  }

  return (
    <>
      <DateField form={form} name={'date' as Name} label={t('timeSpan.date')} />
      <FieldRow>
        <TimeInput {...start} ref={startRef} label={t('timeSpan.start')} onChange={changeStartTime} />
        <TimeInput
          {...end}
          ref={endRef}
          label={t('timeSpan.end')}
          hint={endsNextDay ? t('timeSpan.nextDay') : undefined}
          onChange={changeEndTime}
        />
      </FieldRow>
    </>
  );
}
