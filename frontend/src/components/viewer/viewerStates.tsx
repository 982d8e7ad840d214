import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOffline } from '../../hooks/useOffline';
import { isRefusal } from '../../services/api/ApiError';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { getErrorText } from '../../utils/errorText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function ViewerSpinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.white}
      accessible
      accessibilityLabel={t('controls.loading')}
      style={styles.center}
    />
  );
}

/** Says why a file cannot be displayed. A refusal is final, so it gets no retry button. */
export function ViewerError({ error, onRetry }: { error?: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const failureText = t(isOffline ? 'offline.notSaved' : 'files.couldNotOpen');
  return (
    <View style={styles.center}>
      <Icon name={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'} size={48} color="white" />
      <Text variant="subheading" color="white" center>
        {isRefusal(error) ? getErrorText(error) : failureText}
      </Text>
      {!isRefusal(error) && <Button label={t('common.tryAgain')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
});
