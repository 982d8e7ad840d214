import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../contexts/session';
import type { Call } from '../../store/call';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space } from '../../theme/metrics';
import { CallButton } from './CallButton';

/** A white button marks a microphone, camera or loudspeaker that is off. */
export function CallControlBar({ call, hasMedia }: { call: Call; hasMedia: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { callManager } = useSession();
  const { isMuted, isCameraOn, isLoudspeakerOn } = call;
  return (
    <View style={styles.bar}>
      <CallButton
        icon={isMuted ? 'microphone-off' : 'microphone'}
        background={isMuted ? 'white' : 'callControl'}
        label={t('calls.mute')}
        selected={isMuted}
        disabled={!hasMedia}
        onPress={() => callManager.setControls({ isMuted: !isMuted })}
      />
      <CallButton
        icon={isCameraOn ? 'video' : 'video-off'}
        background={isCameraOn ? 'callControl' : 'white'}
        label={t('calls.camera')}
        selected={isCameraOn}
        disabled={!hasMedia || call.isAudioOnly}
        onPress={() => callManager.setControls({ isCameraOn: !isCameraOn })}
      />
      <CallButton
        icon={isLoudspeakerOn ? 'volume-high' : 'volume-low'}
        background={isLoudspeakerOn ? 'callControl' : 'white'}
        label={t('calls.loudspeaker')}
        selected={isLoudspeakerOn}
        disabled={!hasMedia}
        onPress={() => callManager.setControls({ isLoudspeakerOn: !isLoudspeakerOn })}
      />
      <CallButton
        icon="phone-hangup"
        background="callEnd"
        label={t('calls.hangUp')}
        onPress={callManager.closeCall}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    margin: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.dialog,
    backgroundColor: colors.callPanel,
  },
}));
