import InCallManager from 'react-native-incall-manager';
import { mediaDevices, type MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import type { Calls } from '../callTypes';
import { openCallMedia, type WebRtc } from '../peer';
import { setInCall } from './callAudio';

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
      InCallManager.startRingback('_DTMF_');
      return () => InCallManager.stopRingback();
    }
    InCallManager.startRingtone('_DEFAULT_', RING_VIBRATION, 'default', UNTIL_STOPPED);
    return () => InCallManager.stopRingtone();
  },
};
