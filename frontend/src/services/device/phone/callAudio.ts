import { useSyncExternalStore } from 'react';
import InCallManager from 'react-native-incall-manager';

const listeners = new Set<() => void>();
let inCall = false;

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Gives the phone's sound to a call, or takes it back. */
export function setInCall(value: boolean) {
  inCall = value;
  listeners.forEach((listener) => listener());
  // On iOS the end of a ringtone shuts the audio session, so it must come before the call's begins.
  InCallManager.stopRingtone();
  // 'video' means loudspeaker and a screen that stays on, which a call without a camera needs too.
  if (inCall) InCallManager.start({ media: 'video' });
  else InCallManager.stop();
}

export const useInCall = () => useSyncExternalStore(subscribe, () => inCall);
