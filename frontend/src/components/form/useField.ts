import { useController, type FieldPath, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import type { ApiForm } from '../../hooks/useApiForm';
import { getProblemText } from '../../utils/errorText';

/** Binds an input to the form value at `name`, which must have the type `Value`. */
export interface FieldBinding<Values extends FieldValues, Value> {
  form: ApiForm<Values>;
  name: FieldPathByValue<Values, Value> & FieldPath<Values>;
}

/** Returns an input's `value`, `onChange` and `error` props. A change clears the error. */
export function useField<Values extends FieldValues, Value>({ form, name }: FieldBinding<Values, Value>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const problem = fieldState.error?.message;
  const input = {
    value: field.value as Value,
    error: problem && getProblemText(problem),
    onChange(value: Value) {
      if (problem) form.clearErrors(name);
      field.onChange(value);
    },
  };
  return { input, ref: field.ref };
}
