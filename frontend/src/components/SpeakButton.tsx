import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpeech, useStopSpeechOnBlur } from '../hooks/useSpeech';
import { IconButton } from './IconButton';

/** Reads `text` aloud. A second press, or leaving the screen, stops it. */
export function SpeakButton({ text, label }: { text: string; label: string }) {
  const { t } = useTranslation();
  const { speakText, stopSpeech } = useSpeech();
  const [isSpeaking, setSpeaking] = useState(false);
  useStopSpeechOnBlur();

  function startSpeech(): void {
    setSpeaking(true);
    void speakText(text).finally(() => setSpeaking(false));
  }

  return (
    <IconButton
      tone="lilac"
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={isSpeaking ? t('myDay.stopReading') : label}
      onPress={isSpeaking ? stopSpeech : startSpeech}
    />
  );
}
