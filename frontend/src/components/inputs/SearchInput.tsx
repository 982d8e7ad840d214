import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextInputBox, type TextInputBoxProps } from './TextInputBox';

export function SearchInput(props: TextInputBoxProps) {
  const { t } = useTranslation();
  return (
    <TextInputBox
      role="searchbox"
      hideLabel
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      action={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="hint"
            label={t('controls.clearSearch')}
            onPress={() => props.onChange('')}
          />
        )
      }
    />
  );
}
