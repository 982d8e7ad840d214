import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Call } from '../../store/call';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space } from '../../theme/metrics';
import { CallControlBar } from './CallControlBar';
import { PeerSummary } from './PeerSummary';

interface Props {
  call: Call;
  phase: 'preparing' | 'ringing' | 'connecting' | 'connected' | 'reconnecting';
}

export function OngoingCallView({ call, phase }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Stream } = useDevice().views;
  const { callManager } = useSession();
  const streams = useSyncExternalStore(callManager.subscribeToStreams, callManager.getStreams);
  const { peer } = call;
  const showsPeerVideo = phase === 'connected' && call.isPeerCameraOn;
  const isPeerMuted = phase === 'connected' && call.isPeerMuted;
  const statusText = isPeerMuted ? t('calls.peerMuted') : t(`calls.phase.${phase}`);
  const statusIcon = isPeerMuted ? 'microphone-off' : undefined;
  useAnnouncement(`${peer.displayName}, ${statusText}`);

  return (
    <>
      {streams.remote && (
        <View aria-hidden={!showsPeerVideo} style={StyleSheet.absoluteFill}>
          <Stream
            stream={streams.remote}
            own={false}
            label={t('calls.peerVideo', { name: peer.displayName })}
          />
        </View>
      )}
      <SafeAreaView style={[styles.fill, !showsPeerVideo && styles.opaque]}>
        <View style={styles.fill}>
          {showsPeerVideo ? (
            <View style={styles.nameTag}>
              {statusIcon && <Icon name={statusIcon} color="white" />}
              <View style={styles.nameText}>
                <Text role="heading" aria-level={2} variant="subheading" color="white" maxScale={1.3}>
                  {peer.displayName}
                </Text>
                <Text variant="caption" color="white" maxScale={1.3}>
                  {statusText}
                </Text>
              </View>
            </View>
          ) : (
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.summary}>
              <PeerSummary peer={peer} statusText={statusText} statusIcon={statusIcon} />
            </ScrollView>
          )}
          {streams.local && call.isCameraOn && (
            <View style={styles.ownVideo}>
              <Stream stream={streams.local} own label={t('calls.ownVideo')} />
            </View>
          )}
        </View>
        <CallControlBar call={call} hasMedia={streams.local !== undefined} />
      </SafeAreaView>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  opaque: { backgroundColor: colors.stage },
  summary: { flexGrow: 1 },
  nameTag: {
    alignSelf: 'flex-start',
    maxWidth: '65%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    margin: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.callPanel,
  },
  nameText: { flexShrink: 1 },
  ownVideo: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    width: '22%',
    maxWidth: 160,
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.card,
  },
}));
