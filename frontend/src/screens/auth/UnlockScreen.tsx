import { api } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Notice } from '../../components/Notice';
import { useSessionManager } from '../../contexts/session';
import { useApiForm } from '../../hooks/useApiForm';
import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { AuthScreen } from '../../layouts/AuthScreen';
import { useAppSelector } from '../../store';

/** Rendered when the biometric check at start-up was cancelled or failed. */
export function UnlockScreen() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const confirmSignOut = useConfirmSignOut({ isPairedDevice: false });
  const email = useAppSelector((state) => state.biometricUnlock.email) ?? '';
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const form = useApiForm({
    defaults: { password: '' },
    save: async ({ password }, sendRequest) =>
      sessionManager.unlockSession(await sendRequest(api.auth.signIn, { email, password })),
  });

  async function retryBiometrics(): Promise<void> {
    setHasRetryFailed(false);
    await sessionManager.restoreSession();
    setHasRetryFailed(sessionManager.getSession().token === null);
  }

  return (
    <AuthScreen title={t('auth.unlock')} hint={email}>
      {hasRetryFailed && <Notice announced tone="warning" text={t('biometrics.failed')} />}
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('biometrics.unlock')} />
      <Button kind="tonal" icon="fingerprint" label={t('biometrics.retry')} onPress={retryBiometrics} />
      <Button kind="text" label={t('auth.signOut')} onPress={confirmSignOut} />
    </AuthScreen>
  );
}
