import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useApiForm } from '../../hooks/useApiForm';
import { AuthScreen } from '../../layouts/AuthScreen';
import type { RouteProps } from '../../navigation/routes';
import { BackToSignInButton } from './BackToSignInButton';

export function ForgotPasswordScreen({ route }: RouteProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useApiForm({
    defaults: { email: route.params.email },
    async save({ email }, sendRequest) {
      await sendRequest(api.passwordResets.request, { email });
      navigation.navigate('ResetPassword', { email: email.trim() });
    },
  });

  return (
    <AuthScreen title={t('auth.forgotPassword')} hint={t('auth.forgotPasswordHint')}>
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('auth.sendCode')} />
      <BackToSignInButton />
    </AuthScreen>
  );
}
