import type { Speech } from '../../../frontend/src/services/device/types';

export const speech: Speech = {
  speak: (text, language) =>
    new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      utterance.onend = utterance.onerror = () => resolve();
      speechSynthesis.cancel();
      speechSynthesis.speak(utterance);
    }),
  stop: () => speechSynthesis.cancel(),
};
