import Video from 'react-native-video';
import type { DeviceViews } from '../types';
import { useInCall } from './callAudio';
import { fill } from './fill';

export const VideoView: DeviceViews['Video'] = ({ uri, label, paused, onError }) => {
  const inCall = useInCall();
  return (
    <Video
      source={{ uri }}
      accessibilityLabel={label}
      paused={paused || inCall}
      // On iOS even a paused player sets the audio session to playback, which cuts a call's microphone.
      disableAudioSessionManagement={inCall}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
      style={fill}
    />
  );
};
