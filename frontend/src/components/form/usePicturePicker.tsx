import { PICTURE_KEYS, type PictureKey } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { languageOf } from '../../i18n';
import { pictureName, suggestPicture } from '../../utils/pictureSearch';
import { PictureSheet } from './PictureSheet';
import { useSuggestedValue } from './useSuggestedValue';

export interface PicturePickerOptions {
  /** A bundled picture's key or an uploaded photo's path. */
  value: string;
  onChange: (picture: string) => void;
  /** The picture is suggested from this text until the user picks one. */
  title: string;
  /** Used while `title` suggests nothing. Also use it as a new item's initial value. */
  defaultPicture: PictureKey;
}

/** The state of a picture input. The caller renders `sheet` beside its own button. */
export function usePicturePicker({ value, onChange, title, defaultPicture }: PicturePickerOptions) {
  const { t, i18n } = useTranslation();
  const language = languageOf(i18n.language);
  const [isOpen, setIsOpen] = useState(false);
  const [isPicked, setIsPicked] = useState(false);
  const suggestion = isPicked ? undefined : (suggestPicture(title, language) ?? defaultPicture);
  useSuggestedValue(value, suggestion, onChange);

  function selectPicture(picture: string): void {
    setIsOpen(false);
    setIsPicked(true);
    onChange(picture);
  }

  const pictureKey = PICTURE_KEYS.find((key) => key === value);
  return {
    valueText: pictureKey ? pictureName(pictureKey, language) : t('picturePicker.ownPhoto'),
    openSheet: () => setIsOpen(true),
    sheet: isOpen && (
      <PictureSheet
        value={value}
        itemTitle={title}
        onSelect={selectPicture}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
