import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, type MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import type { Calls } from '../callTypes';
import { openCallMedia, type WebRtc } from '../peer';
import { setInCall } from './callAudio';

/** iOS does not lend its ringtones to apps, so it plays the ones in ios/Dagsro/Sounds. */
const TONES =
  Platform.OS === 'ios'
    ? { incoming: '_BUNDLE_', outgoing: '_BUNDLE_' }
    : { incoming: '_DEFAULT_', outgoing: '_DTMF_' };
/** Pauses and pulses in milliseconds. A pattern plays only once, so this one lasts a whole ring. */
const RING_VIBRATION = [0, ...Array.from({ length: 15 }, () => [800, 2_200]).flat()];
const UNTIL_STOPPED = -1;

const webRtc: WebRtc<MediaStream> = {
  Connection: RTCPeerConnection,
  async capture(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints);
    setInCall(true);
    return stream;
  },
  release(stream) {
    stream.release();
    setInCall(false);
  },
  setLoudspeaker: (on) => InCallManager.setForceSpeakerphoneOn(on),
};

export const calls: Calls = {
  open: (options) => openCallMedia(webRtc, options),
  ring(direction) {
    if (direction === 'outgoing') {
      InCallManager.startRingback(TONES.outgoing);
      return () => InCallManager.stopRingback();
    }
    InCallManager.startRingtone(TONES.incoming, RING_VIBRATION, 'default', UNTIL_STOPPED);
    return () => InCallManager.stopRingtone();
  },
};
