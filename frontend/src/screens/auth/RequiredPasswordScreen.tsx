import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import {
  NewPasswordFields,
  EMPTY_NEW_PASSWORD,
  assertPasswordsMatch,
} from '../../components/form/NewPasswordFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSessionManager } from '../../contexts/session';
import { useApiForm } from '../../hooks/useApiForm';
import { AuthScreen } from '../../layouts/AuthScreen';

/** The only screen while `mustChangePassword` is true. */
export function RequiredPasswordScreen() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const form = useApiForm({
    defaults: EMPTY_NEW_PASSWORD,
    async save(values, sendRequest) {
      assertPasswordsMatch(values);
      await sendRequest(api.auth.changePassword, { newPassword: values.newPassword });
      sessionManager.completeSignIn();
    },
  });

  return (
    <AuthScreen title={t('auth.changePassword')} hint={t('auth.changeRequired')}>
      <NewPasswordFields form={form} />
      <SubmitButton form={form} label={t('common.save')} />
      <Button kind="text" label={t('auth.signOut')} onPress={sessionManager.signOut} />
    </AuthScreen>
  );
}
