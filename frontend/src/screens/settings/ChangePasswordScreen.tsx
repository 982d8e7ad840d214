import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/form/fields';
import {
  NewPasswordFields,
  EMPTY_NEW_PASSWORD,
  assertPasswordsMatch,
} from '../../components/form/NewPasswordFields';
import { showToast } from '../../components/Toasts';
import { useApiForm } from '../../hooks/useApiForm';
import { FormScreen } from '../../layouts/FormScreen';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const form = useApiForm({
    defaults: { currentPassword: '', ...EMPTY_NEW_PASSWORD },
    async save({ currentPassword, ...values }, sendRequest) {
      assertPasswordsMatch(values);
      await sendRequest(api.auth.changePassword, { currentPassword, newPassword: values.newPassword });
      showToast({ tone: 'success', text: t('auth.passwordChanged') });
    },
  });

  return (
    <FormScreen title={t('auth.changePassword')} form={form}>
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('auth.currentPassword')}
        autoComplete="current-password"
      />
      <NewPasswordFields form={form} />
    </FormScreen>
  );
}
