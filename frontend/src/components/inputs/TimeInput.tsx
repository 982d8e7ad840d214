import { tidyClockTime } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { DIGITS_AND_SEPARATORS } from './keypads';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';
import { TimeSheet } from './TimeSheet';

export function TimeInput({ onBlur, ...field }: TextInputBoxProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TextInputBox
        keyboardType={DIGITS_AND_SEPARATORS}
        placeholder={t('controls.timeExample')}
        autoCorrect={false}
        autoComplete="off"
        {...field}
        onBlur={(event) => {
          const normalizedTime = tidyClockTime(field.value);
          if (normalizedTime !== field.value) field.onChange(normalizedTime);
          onBlur?.(event);
        }}
        action={
          <IconButton
            icon="clock-outline"
            color="primary"
            label={t('controls.chooseTime', { label: field.label })}
            disabled={field.disabled}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <TimeSheet
          title={field.label}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
