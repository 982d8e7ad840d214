import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { useSessionManager } from '../../contexts/session';
import { useMeQuery } from '../../hooks/useMeQuery';
import { AuthScreen } from '../../layouts/AuthScreen';
import { useTheme } from '../../theme/ThemeProvider';
import { getErrorText } from '../../utils/errorText';

/** Signed in, but with no service to show: the memberships are loading, failed to load, or are none. */
export function StartupScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sessionManager = useSessionManager();
  const { data, error, isFetching, refetch } = useMeQuery();

  if (!data && !error) {
    return (
      <AuthScreen title={t('auth.appName')} hint={t('auth.tagline')}>
        <ActivityIndicator
          size="large"
          color={colors.primary}
          accessible
          accessibilityLabel={t('controls.loading')}
        />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title={t(data ? 'auth.noService' : 'common.couldNotLoad')}
      hint={data ? t('auth.noServiceHint') : getErrorText(error)}
    >
      <Button label={t('common.tryAgain')} busy={isFetching} onPress={() => void refetch()} />
      <Button kind="text" label={t('auth.signOut')} onPress={sessionManager.signOut} />
    </AuthScreen>
  );
}
