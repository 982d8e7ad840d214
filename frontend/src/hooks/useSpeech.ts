import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/device';
import { languageOf } from '../i18n';

const LANGUAGE_TAGS = { da: 'da-DK', en: 'en-GB' };

/** The device's speech in the app's language. */
export function useSpeech() {
  const { i18n } = useTranslation();
  const { speech } = useDevice();
  return {
    speakText: (text: string) => speech.speak(text, LANGUAGE_TAGS[languageOf(i18n.language)]),
    stopSpeech: useCallback(() => speech.stop(), [speech]),
  };
}

/** Stops the speech when the calling component unmounts, or its screen loses focus. */
export function useStopSpeechOnBlur(): void {
  const { stopSpeech } = useSpeech();
  useFocusEffect(useCallback(() => stopSpeech, [stopSpeech]));
}
