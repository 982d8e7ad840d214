import type { Person } from '@dagsro/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CallEndReason } from '../../store/call';
import { space } from '../../theme/metrics';
import { getFirstName } from '../../utils/names';
import { PeerSummary } from './PeerSummary';

const END_ICONS: Record<CallEndReason, IconName> = {
  ended: 'hand-wave',
  missed: 'phone-missed',
  declined: 'phone-hangup',
  busy: 'timer-sand',
  alreadyInCall: 'phone-in-talk',
  connectionLost: 'wifi-off',
  failed: 'phone-alert',
};

function CallMessage({ children, ...summary }: ComponentProps<typeof PeerSummary> & { children: ReactNode }) {
  useAnnouncement(summary.statusText);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PeerSummary {...summary} />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

export function CallEndedView({ peer, reason }: { peer: Person; reason: CallEndReason }) {
  const { t } = useTranslation();
  const { callManager } = useSession();
  return (
    <CallMessage
      peer={peer}
      statusIcon={END_ICONS[reason]}
      statusText={t(`calls.endReason.${reason}`, { name: getFirstName(peer.displayName) })}
    >
      <Button size="large" icon="check" label={t('calls.ok')} onPress={callManager.closeCall} />
    </CallMessage>
  );
}

export function PermissionDeniedView({
  peer,
  phase,
}: {
  peer: Person;
  phase: 'microphoneDenied' | 'cameraDenied';
}) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { callManager } = useSession();
  return (
    <CallMessage
      peer={peer}
      statusIcon={phase === 'cameraDenied' ? 'video-off' : 'microphone-off'}
      statusText={t(`calls.${phase}`, { name: getFirstName(peer.displayName) })}
    >
      {phase === 'cameraDenied' && (
        <Button
          icon="phone"
          label={t('calls.audioOnly')}
          onPress={() => callManager.joinCall({ video: false })}
        />
      )}
      <Button
        kind="tonal"
        icon="cog"
        label={t('files.openSettings')}
        onPress={() => void permissions.openSettings()}
      />
      <Button
        kind="tonal"
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={() => callManager.joinCall({ video: true })}
      />
      <Button kind="danger" icon="phone-hangup" label={t('calls.hangUp')} onPress={callManager.closeCall} />
    </CallMessage>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: space.sm,
    padding: space.lg,
  },
});
