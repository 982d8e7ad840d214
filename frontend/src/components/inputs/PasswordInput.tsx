import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';

export function PasswordInput(props: TextInputBoxProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextInputBox
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
      secureTextEntry={!shown}
      action={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'controls.hidePassword' : 'controls.showPassword', { label: props.label })}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
