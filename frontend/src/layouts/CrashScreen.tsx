import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { AuthScreen } from './AuthScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <AuthScreen title={t('common.crashed')}>
      <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
    </AuthScreen>
  );
}
