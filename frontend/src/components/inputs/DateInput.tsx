import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalToday } from '../../hooks/useLocalToday';
import { capitalised, dateText } from '../../utils/dateText';
import { IconButton } from '../IconButton';
import { CalendarSheet } from './CalendarSheet';
import { DIGITS_AND_SEPARATORS } from './keypads';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';
import { readTypedDate } from './typedDate';

const toFieldValue = (typed: string, today: string) => readTypedDate(typed, today) ?? typed;

/** Its value is `YYYY-MM-DD` or, while the text is no date, that text as typed, for validation to refuse. */
export function DateInput({ value, onChange, onBlur, hint, ...field }: TextInputBoxProps) {
  const { t, i18n } = useTranslation();
  const today = useLocalToday();
  const [picking, setPicking] = useState(false);
  // `7.1.20` is a date already, and must not be tidied while it is on its way to `7.1.2027`.
  const [typed, setTyped] = useState<string | null>(null);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (typed !== null && toFieldValue(typed, today) !== value) setTyped(null);
  }

  const date = readTypedDate(value, today);
  return (
    <>
      <TextInputBox
        keyboardType={DIGITS_AND_SEPARATORS}
        placeholder={t('controls.dateExample')}
        autoCorrect={false}
        autoComplete="off"
        {...field}
        value={typed ?? (date ? dateText(date, 'numeric', i18n.language) : value)}
        hint={[date && capitalised(dateText(date, 'long', i18n.language)), hint].filter(Boolean).join('\n')}
        onChange={(text) => {
          setTyped(text);
          onChange(toFieldValue(text, today));
        }}
        onBlur={(event) => {
          setTyped(null);
          onBlur?.(event);
        }}
        action={
          <IconButton
            icon="calendar-month-outline"
            color="primary"
            label={t('controls.openCalendar', { label: field.label })}
            disabled={field.disabled}
            onPress={() => setPicking(true)}
          />
        }
      />
      <CalendarSheet
        visible={picking}
        onClose={() => setPicking(false)}
        title={field.label}
        value={date ?? ''}
        onPick={onChange}
      />
    </>
  );
}
