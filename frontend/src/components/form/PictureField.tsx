import { PICTURE_KEYS, type PictureKey } from '@dagsro/contract';
import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { languageOf } from '../../i18n';
import { pictureName, suggestPicture } from '../../utils/pictureSearch';
import { Picture } from '../Picture';
import { PickerBox } from './PickerBox';
import { PictureSheet } from './PictureSheet';
import { useField, type FieldBinding } from './useField';
import { useSuggestedValue } from './useSuggestedValue';

interface Props<Values extends FieldValues> extends FieldBinding<Values, string> {
  /** The text field that the picture is suggested from, until the user picks one. */
  titleName: FieldBinding<Values, string>['name'];
  /** Used while the title suggests nothing. Also use it as a new item's default value. */
  defaultPicture: PictureKey;
  /** The service that an own photo is uploaded to. */
  serviceId: string;
}

/** The value is a bundled picture's key or an uploaded photo's path. */
export function PictureField<Values extends FieldValues>({
  form,
  name,
  titleName,
  defaultPicture,
}: Props<Values>) {
  const { t, i18n } = useTranslation();
  const language = languageOf(i18n.language);
  const { value, onChange, error } = useField<Values, string>({ form, name }).input;
  const title: string = useWatch({ control: form.control, name: titleName });
  const [isOpen, setIsOpen] = useState(false);
  const [isPicked, setIsPicked] = useState(false);
  useSuggestedValue(value, isPicked ? null : (suggestPicture(title, language) ?? defaultPicture), onChange);

  function selectPicture(picture: string): void {
    setIsOpen(false);
    setIsPicked(true);
    onChange(picture);
  }

  const pictureKey = PICTURE_KEYS.find((key) => key === value);
  return (
    <>
      <PickerBox
        label={t('picturePicker.label')}
        text={pictureKey ? pictureName(pictureKey, language) : t('picturePicker.ownPhoto')}
        error={error}
        leading={<Picture picture={value} size={48} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PictureSheet value={value} onSelect={selectPicture} onClose={() => setIsOpen(false)} />}
    </>
  );
}
