import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextInputBox } from '../../../components/inputs/TextInputBox';
import { Sheet } from '../../../components/Sheet';
import { parseLinkAddress } from './commands';

interface Props {
  initialLabel: string;
  onInsert: (label: string, url: string) => void;
  onClose: () => void;
}

export function LinkSheet({ initialLabel, onInsert, onClose }: Props) {
  const { t } = useTranslation();
  const [label, setLabel] = useState(initialLabel.replace(/\s+/g, ' '));
  const [address, setAddress] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const url = parseLinkAddress(address);

  function submitLink(): void {
    setWasSubmitted(true);
    if (!url) return;
    onClose();
    onInsert(label.trim() || address.trim(), url);
  }

  return (
    <Sheet
      visible
      title={t('news.editor.link')}
      onClose={onClose}
      footer={<Button label={t('news.editor.insertLink')} onPress={submitLink} />}
    >
      <TextInputBox label={t('news.editor.linkText')} value={label} onChange={setLabel} />
      <TextInputBox
        label={t('news.editor.linkAddress')}
        hint={t('news.editor.linkAddressHint')}
        error={wasSubmitted && !url ? t('news.editor.linkAddressInvalid') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        onChange={setAddress}
        onSubmitEditing={submitLink}
      />
    </Sheet>
  );
}
