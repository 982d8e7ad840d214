import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmailField, PasswordField } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Notice } from '../../components/Notice';
import { useSessionManager } from '../../contexts/session';
import { useApiForm } from '../../hooks/useApiForm';
import { AuthScreen } from '../../layouts/AuthScreen';
import { useAppSelector } from '../../store';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionManager = useSessionManager();
  const endedByServer = useAppSelector((state) => state.auth.endedByServer);
  const form = useApiForm({
    defaults: { email: '', password: '' },
    save: async (values, sendRequest) =>
      sessionManager.startSession(await sendRequest(api.auth.signIn, values)),
  });

  return (
    <AuthScreen title={t('auth.appName')} hint={t('auth.tagline')}>
      {endedByServer && (
        <Notice announced tone="sky" icon="information-outline" text={t('auth.endedByServer')} />
      )}
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('auth.signIn')} />
      <View>
        <Button
          kind="text"
          label={t('auth.acceptInvitation')}
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
        <Button
          kind="text"
          label={t('auth.signInWithCode')}
          onPress={() => navigation.navigate('CodeSignIn')}
        />
        <Button
          kind="text"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </View>
    </AuthScreen>
  );
}
