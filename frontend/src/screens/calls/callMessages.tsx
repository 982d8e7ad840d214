import type { Person } from '@dagsro/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '../../components/Button';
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

interface CallMessageProps extends ComponentProps<typeof PeerSummary> {
  /** Stays below the scrolling content, so that it is visible at any text size. */
  closeButton: Omit<ButtonProps, 'onPress'>;
  children?: ReactNode;
}

function CallMessage({ closeButton, children, ...summary }: CallMessageProps) {
  const { callManager } = useSession();
  useAnnouncement(summary.statusText);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PeerSummary {...summary} />
        {children}
      </ScrollView>
      <Button {...closeButton} onPress={callManager.closeCall} />
    </SafeAreaView>
  );
}

export function CallEndedView({ peer, reason }: { peer: Person; reason: CallEndReason }) {
  const { t } = useTranslation();
  return (
    <CallMessage
      peer={peer}
      statusIcon={END_ICONS[reason]}
      statusText={t(`calls.endReason.${reason}`, { name: getFirstName(peer.displayName) })}
      closeButton={{ size: 'large', icon: 'check', label: t('calls.ok') }}
    />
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
      closeButton={{ kind: 'danger', icon: 'phone-hangup', label: t('calls.hangUp') }}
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
    </CallMessage>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 480, gap: space.sm, padding: space.lg },
  content: { flexGrow: 1, gap: space.sm },
});
