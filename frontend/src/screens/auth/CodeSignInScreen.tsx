import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/form/CodeField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useDevice } from '../../contexts/device';
import { useSessionManager } from '../../contexts/session';
import { useApiForm } from '../../hooks/useApiForm';
import { AuthScreen } from '../../layouts/AuthScreen';
import { BackToSignInButton } from './BackToSignInButton';

export function CodeSignInScreen() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const deviceName = useDevice().info.model;
  const form = useApiForm({
    defaults: { code: '' },
    save: async ({ code }, sendRequest) =>
      sessionManager.startSession(await sendRequest(api.devices.pair, { code, deviceName })),
  });

  return (
    <AuthScreen title={t('auth.signInWithCode')} hint={t('auth.signInWithCodeHint')}>
      <CodeField form={form} name="code" />
      <SubmitButton form={form} label={t('auth.signIn')} />
      <BackToSignInButton />
    </AuthScreen>
  );
}
