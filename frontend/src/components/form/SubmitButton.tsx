import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '../../hooks/useApiForm';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props<Values extends FieldValues> {
  form: ApiForm<Values>;
  label: string;
  disabled?: boolean;
}

/** Submits `form`, and renders its submit error above the button. */
export function SubmitButton<Values extends FieldValues>({ form, disabled, ...button }: Props<Values>) {
  return (
    <>
      {form.errorText && <Notice tone="error" icon="alert-circle-outline" text={form.errorText} />}
      <Button
        {...button}
        disabled={disabled || form.isBlocked}
        busy={form.status === 'saving'}
        onPress={form.submit}
      />
    </>
  );
}
