import { api, LIMITS } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/form/CodeField';
import { PasswordField, TextField } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSessionManager } from '../../contexts/session';
import { useApiForm } from '../../hooks/useApiForm';
import { AuthScreen } from '../../layouts/AuthScreen';
import { BackToSignInButton } from './BackToSignInButton';

export function AcceptInvitationScreen() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const form = useApiForm({
    defaults: { code: '', name: '', password: '' },
    save: async (values, sendRequest) =>
      sessionManager.startSession(await sendRequest(api.invitations.accept, values)),
  });

  return (
    <AuthScreen title={t('auth.acceptInvitation')} hint={t('auth.acceptInvitationHint')}>
      <CodeField form={form} name="code" onNext={() => form.setFocus('name')} />
      <TextField
        form={form}
        name="name"
        label={t('auth.name')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('auth.invitationPasswordHint', { count: LIMITS.passwordMinLength })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('auth.createProfile')} />
      <BackToSignInButton />
    </AuthScreen>
  );
}
