import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Picture } from '../Picture';
import { PickerBox } from './PickerBox';
import { useField, type FieldBinding } from './useField';
import { usePicturePicker, type PicturePickerOptions } from './usePicturePicker';

interface Props<Values extends FieldValues>
  extends FieldBinding<Values, string>, Pick<PicturePickerOptions, 'defaultPicture'> {
  /** The text field that the picture is suggested from, until the user picks one. */
  titleName: FieldBinding<Values, string>['name'];
}

export function PictureField<Values extends FieldValues>({
  form,
  name,
  titleName,
  ...options
}: Props<Values>) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<Values, string>({ form, name }).input;
  const title: string = useWatch({ control: form.control, name: titleName });
  const { valueText, openSheet, sheet } = usePicturePicker({ ...options, value, onChange, title });
  return (
    <>
      <PickerBox
        label={t('picturePicker.label')}
        text={valueText}
        error={error}
        leading={<Picture picture={value} size={48} />}
        onPress={openSheet}
      />
      {sheet}
    </>
  );
}
