import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/Toasts';
import { useDevice } from '../../contexts/device';
import { useSessionManager } from '../../contexts/session';
import { useAppSelector } from '../../store';

export function BiometricUnlockRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const { tokens } = useDevice();
  const sessionManager = useSessionManager();
  const isEnabled = useAppSelector((state) => state.biometricUnlock.email !== null);
  const [isSaving, setIsSaving] = useState(false);
  // A stale query refetches on focus, so biometrics enrolled in the system settings are picked up.
  const { data: isAvailable } = useQuery({
    queryKey: ['canUseBiometrics'],
    queryFn: () => tokens.canUseBiometrics(),
    staleTime: 0,
  });

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    setIsSaving(true);
    try {
      if (shouldEnable) await sessionManager.enableBiometricUnlock(email);
      else await sessionManager.disableBiometricUnlock();
    } catch {
      showToast({ tone: 'warning', text: t('biometrics.notChanged') });
    }
    setIsSaving(false);
  }

  if (isAvailable === false && !isEnabled) {
    return (
      <ListRow
        icon="fingerprint"
        tone="neutral"
        title={t('biometrics.title')}
        subtitle={t('biometrics.unavailable')}
      />
    );
  }
  return (
    <SwitchRow
      icon="fingerprint"
      tone="lilac"
      label={t('biometrics.title')}
      hint={t('biometrics.hint')}
      value={isEnabled}
      disabled={isSaving || !(isAvailable || isEnabled)}
      onChange={setEnabled}
    />
  );
}
