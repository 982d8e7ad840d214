import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '../../hooks/useApiForm';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props<Values extends FieldValues> {
  form: ApiForm<Values>;
  label: string;
  disabled?: boolean;
  /** For a parent that renders the submit error itself. */
  hideError?: boolean;
}

/** Submits `form`, and renders its submit error above the button. */
export function SubmitButton<Values extends FieldValues>({
  form,
  disabled,
  hideError,
  ...button
}: Props<Values>) {
  return (
    <>
      {form.submitError && !hideError && <Notice tone="error" text={form.submitError.text} />}
      <Button
        {...button}
        disabled={disabled || form.isBlocked}
        busy={form.status === 'saving'}
        onPress={form.submit}
      />
    </>
  );
}
