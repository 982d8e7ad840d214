import type { PictureKey } from '@dagsro/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { useField } from '../../components/form/useField';
import { PictureInputRow } from './PictureInputRow';
import type { PlanForm, PlanValues } from './planValues';

interface Props {
  form: PlanForm;
  serviceId: string;
  defaultPicture: PictureKey;
  autoFocus: boolean;
}

/** The form's `title` and `picture`. */
export function TitleFields({ form, autoFocus, ...pickerOptions }: Props) {
  const { t } = useTranslation();
  const title = useWatch({ control: form.control, name: 'title' });
  const { input } = useField<PlanValues, string>({ form, name: 'picture' });
  return (
    <PictureInputRow {...pickerOptions} {...input} label={t('picturePicker.label')} title={title} size={76}>
      <TextField
        form={form}
        name="title"
        label={t('planning.title')}
        autoFocus={autoFocus}
        enterKeyHint="done"
      />
    </PictureInputRow>
  );
}
