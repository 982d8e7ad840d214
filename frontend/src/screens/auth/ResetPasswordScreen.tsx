import { api, SHORT_CODE_MINUTES } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/form/CodeField';
import {
  assertPasswordsMatch,
  EMPTY_NEW_PASSWORD,
  NewPasswordFields,
} from '../../components/form/NewPasswordFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { showToast } from '../../components/Toasts';
import { useSessionManager } from '../../contexts/session';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiMutation } from '../../hooks/useApiMutation';
import { AuthScreen } from '../../layouts/AuthScreen';
import type { RouteProps } from '../../navigation/routes';
import { BackToSignInButton } from './BackToSignInButton';

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const codeRequest = useApiMutation(api.passwordResets.request);
  const form = useApiForm({
    defaults: { code: '', ...EMPTY_NEW_PASSWORD },
    async save(values, sendRequest) {
      assertPasswordsMatch(values);
      const input = { email, code: values.code, newPassword: values.newPassword };
      await sessionManager.startSession(await sendRequest(api.passwordResets.complete, input));
    },
  });

  async function requestNewCode(): Promise<void> {
    if (await codeRequest.mutate({ email })) showToast({ tone: 'success', text: t('auth.newCodeRequested') });
  }

  return (
    <AuthScreen
      title={t('auth.checkEmail')}
      hint={t('auth.checkEmailHint', { email, minutes: SHORT_CODE_MINUTES })}
    >
      <CodeField form={form} name="code" onNext={() => form.setFocus('newPassword')} />
      <NewPasswordFields form={form} />
      <SubmitButton form={form} label={t('auth.changePassword')} />
      <View>
        <Button
          kind="text"
          label={t('auth.sendNewCode')}
          busy={codeRequest.isPending}
          onPress={requestNewCode}
        />
        <BackToSignInButton />
      </View>
    </AuthScreen>
  );
}
