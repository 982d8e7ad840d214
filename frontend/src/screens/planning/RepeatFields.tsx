import { addDays, FREQUENCIES, WEEKDAYS, type Weekday } from '@dagsro/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '../../components/form/fields';
import { useField } from '../../components/form/useField';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { MultiChoiceChips } from '../../components/inputs/MultiChoiceChips';
import { SegmentedControl } from '../../components/SegmentedControl';
import { capitalised, dateText } from '../../utils/dateText';
import { OptionalFields } from './OptionalFields';
import type { PlanForm, PlanValues } from './planValues';
import { NO_REPEAT, resolveWeekdays, type RepeatValues } from './repeatValues';

/** Any Monday. Weekday names are formatted from the dates of its week. */
const REFERENCE_MONDAY = '2024-01-01';

function listWeekdayOptions(language: string) {
  return WEEKDAYS.map((weekday, index) => {
    const date = addDays(REFERENCE_MONDAY, index);
    return {
      value: weekday,
      label: capitalised(dateText(date, 'weekdayShort', language)),
      accessibilityLabel: dateText(date, 'weekday', language),
    };
  });
}

/** `isSeries` is true when the form edits an occurrence of an existing series. */
export function RepeatFields({ form, isSeries }: { form: PlanForm; isSeries: boolean }) {
  const { t, i18n } = useTranslation();
  const [date, repeat] = useWatch({ control: form.control, name: ['date', 'repeat'] });
  const frequency = useField<PlanValues, RepeatValues['freq']>({ form, name: 'repeat.freq' }).input;
  const weekdays = useField<PlanValues, Weekday[] | null>({ form, name: 'repeat.weekdays' }).input;
  const frequencyOptions = [null, ...FREQUENCIES].map((freq) => ({
    value: freq,
    label: t(`repeatFields.frequency.${freq ?? 'never'}`),
  }));
  const endsSeries = isSeries && repeat.freq === null;

  return (
    <>
      <FieldFrame label={t('repeatFields.label')} hint={endsSeries ? t('repeatFields.endsHere') : undefined}>
        <SegmentedControl
          label={t('repeatFields.label')}
          options={frequencyOptions}
          value={frequency.value}
          onChange={frequency.onChange}
        />
      </FieldFrame>
      {repeat.freq === 'weekly' && (
        <MultiChoiceChips
          {...weekdays}
          label={t('repeatFields.weekdays')}
          options={listWeekdayOptions(i18n.language)}
          value={resolveWeekdays({ date, repeat }) ?? []}
        />
      )}
      {repeat.freq !== null && (
        <OptionalFields
          label={t('repeatFields.more')}
          hasValue={repeat.interval !== NO_REPEAT.interval || repeat.until !== NO_REPEAT.until}
        >
          <TextField
            form={form}
            name="repeat.interval"
            inputMode="numeric"
            label={t(`repeatFields.interval.${repeat.freq}`)}
            hint={t(`repeatFields.intervalHint.${repeat.freq}`)}
          />
          <DateField
            form={form}
            name="repeat.until"
            label={t('repeatFields.until')}
            hint={repeat.until ? undefined : t('repeatFields.untilHint')}
          />
        </OptionalFields>
      )}
    </>
  );
}
