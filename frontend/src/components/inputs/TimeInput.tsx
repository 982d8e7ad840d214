import { tidyClockTime } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { DIGITS_AND_SEPARATORS } from './keypads';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';

export function TimeInput({ onBlur, ...field }: TextInputBoxProps) {
  const { t } = useTranslation();
  return (
    <TextInputBox
      keyboardType={DIGITS_AND_SEPARATORS}
      placeholder={t('controls.timeExample')}
      autoCorrect={false}
      autoComplete="off"
      {...field}
      onBlur={(event) => {
        const tidy = tidyClockTime(field.value);
        if (tidy !== field.value) field.onChange(tidy);
        onBlur?.(event);
      }}
    />
  );
}
