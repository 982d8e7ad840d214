import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../contexts/device';
import { languageOf } from '../i18n';
import { IconButton } from './IconButton';

const LANGUAGE_TAGS = { da: 'da-DK', en: 'en-GB' };

/** Reads `text` aloud. A second press, or leaving the screen, stops it. */
export function SpeakButton({ text, label }: { text: string; label: string }) {
  const { t, i18n } = useTranslation();
  const { speech } = useDevice();
  const [isSpeaking, setSpeaking] = useState(false);
  useFocusEffect(useCallback(() => () => speech.stop(), [speech]));

  function startSpeech(): void {
    setSpeaking(true);
    void speech.speak(text, LANGUAGE_TAGS[languageOf(i18n.language)]).finally(() => setSpeaking(false));
  }

  return (
    <IconButton
      tone="lilac"
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={isSpeaking ? t('myDay.stopReading') : label}
      onPress={isSpeaking ? () => speech.stop() : startSpeech}
    />
  );
}
