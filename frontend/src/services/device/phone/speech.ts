import * as Synthesizer from 'expo-speech';
import { Platform } from 'react-native';
import type { Speech } from '../types';

/** Android refuses more than 4,000 characters at once, so a long text is queued in parts, cut at spaces. */
const PART = /[\s\S]{1,3900}(?:\s|$)|\S{1,3900}/g;

let finishCurrent = () => {};

function stop() {
  // The synthesizers do not report on a text that was stopped before it began.
  finishCurrent();
  void Synthesizer.stop();
}

export const speech: Speech = {
  speak: (text, tag) =>
    new Promise((resolve) => {
      stop();
      const finish = () => resolve();
      finishCurrent = finish;
      const parts = text.match(PART) ?? [];
      if (parts.length === 0) finish();
      parts.forEach((part, index) =>
        Synthesizer.speak(part, {
          // On Android expo-speech takes a whole tag for an unknown language, and uses the phone's own.
          language: Platform.OS === 'android' ? tag.split('-')[0] : tag,
          // The app's own audio session on iOS obeys the silent switch, and a tap on "read aloud" must sound.
          useApplicationAudioSession: false,
          onDone: index === parts.length - 1 ? finish : undefined,
          onStopped: finish,
          onError: finish,
        }),
      );
    }),
  stop,
};
