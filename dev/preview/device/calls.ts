import type { Calls } from '../../../frontend/src/services/device/callTypes';
import { openCallMedia, type WebRtc } from '../../../frontend/src/services/device/peer';

const EARPIECE_VOLUME = 0.3;
const TONE_HERTZ = { incoming: 660, outgoing: 425 };

const webRtc: WebRtc<MediaStream> = {
  Connection: RTCPeerConnection,
  capture: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  release: (stream) => stream.getTracks().forEach((track) => track.stop()),
  // A computer has no earpiece, so the sound is turned down instead.
  setLoudspeaker(on) {
    document.querySelectorAll('video').forEach((video) => {
      if (video.srcObject) video.volume = on ? 1 : EARPIECE_VOLUME;
    });
  },
};

export const calls: Calls = {
  open: (options) => openCallMedia(webRtc, options),
  ring(direction) {
    const audio = new AudioContext();
    const beep = () => {
      const tone = new OscillatorNode(audio, { frequency: TONE_HERTZ[direction] });
      tone.connect(new GainNode(audio, { gain: 0.05 })).connect(audio.destination);
      tone.start();
      tone.stop(audio.currentTime + 0.8);
    };
    beep();
    const timer = window.setInterval(beep, 3_000);
    return () => {
      window.clearInterval(timer);
      audio.close().catch(() => {});
    };
  },
};
