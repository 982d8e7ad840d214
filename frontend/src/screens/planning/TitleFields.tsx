import type { PictureKey } from '@dagsro/contract';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { useField } from '../../components/form/useField';
import { PictureInputRow } from './PictureInputRow';
import type { PlanForm, PlanValues } from './planValues';

interface Props {
  form: PlanForm;
  defaultPicture: PictureKey;
  autoFocus: boolean;
}

/** The form's `title` and `picture`. */
export function TitleFields({ form, defaultPicture, autoFocus }: Props) {
  const { t } = useTranslation();
  const title = useWatch({ control: form.control, name: 'title' });
  const { input } = useField<PlanValues, string>({ form, name: 'picture' });
  const { setFocus } = form;
  // setFocus is deferred, so it runs after the sheet that opened the form has released the focus.
  useEffect(() => {
    if (autoFocus) setFocus('title');
  }, [autoFocus, setFocus]);
  return (
    <PictureInputRow
      {...input}
      defaultPicture={defaultPicture}
      label={t('picturePicker.label')}
      title={title}
      size={76}
    >
      <TextField form={form} name="title" label={t('planning.title')} enterKeyHint="done" />
    </PictureInputRow>
  );
}
