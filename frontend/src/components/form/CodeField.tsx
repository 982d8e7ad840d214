import { LIMITS } from '@dagsro/contract';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './fields';
import type { FieldBinding } from './useField';

interface Props<Values extends FieldValues> extends FieldBinding<Values, string> {
  /** Called by the keyboard's return key. Without it, that key submits the form. */
  onNext?: () => void;
}

/** An input for a mailed code. It has no `maxLength`, which would truncate a code pasted with spaces. */
export function CodeField<Values extends FieldValues>({ form, name, onNext }: Props<Values>) {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name={name}
      label={t('auth.code')}
      hint={t('auth.codeHint', { count: LIMITS.codeLength })}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      returnKeyType={onNext ? 'next' : 'go'}
      onSubmitEditing={onNext ?? form.submit}
    />
  );
}
