import { LIMITS } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import type { ApiForm } from '../../hooks/useApiForm';
import { ApiError } from '../../services/api/ApiError';
import { PasswordField } from './fields';

export const EMPTY_NEW_PASSWORD = { newPassword: '', repeatedPassword: '' };
type NewPassword = typeof EMPTY_NEW_PASSWORD;

export function assertPasswordsMatch({ newPassword, repeatedPassword }: NewPassword): void {
  if (newPassword !== repeatedPassword)
    throw new ApiError('INVALID', { repeatedPassword: 'passwordsDiffer' });
}

/** A new password, typed twice. */
export function NewPasswordFields<Values extends NewPassword>(props: { form: ApiForm<Values> }) {
  const { t } = useTranslation();
  // react-hook-form cannot resolve a field path through the generic `Values`.
  const form = props.form as unknown as ApiForm<NewPassword>;
  return (
    <>
      <PasswordField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordRule', { count: LIMITS.passwordMinLength })}
        autoComplete="new-password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('repeatedPassword')}
      />
      <PasswordField
        form={form}
        name="repeatedPassword"
        label={t('auth.repeatPassword')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
