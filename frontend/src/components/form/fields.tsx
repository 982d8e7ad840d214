// Inputs bound to a form: `<TextField form={form} name="title" label={…} />`.
import type { ComponentProps, ComponentType } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ChoicesProps } from '../inputs/ChipGroup';
import { ChoiceChips } from '../inputs/ChoiceChips';
import { DateInput } from '../inputs/DateInput';
import { FieldFrame } from '../inputs/FieldFrame';
import { MultiChoiceChips } from '../inputs/MultiChoiceChips';
import { PasswordInput } from '../inputs/PasswordInput';
import { TextInputBox, type TextInputBoxProps } from '../inputs/TextInputBox';
import { TimeInput } from '../inputs/TimeInput';
import { SwitchRow } from '../SwitchRow';
import { useField, type FieldBinding } from './useField';

type InputProps<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

function createTextField(Input: ComponentType<TextInputBoxProps>) {
  return function BoundTextField<Values extends FieldValues>({
    form,
    name,
    ...props
  }: FieldBinding<Values, string> & InputProps<TextInputBoxProps>) {
    const { input, ref } = useField<Values, string>({ form, name });
    return <Input ref={ref} {...props} {...input} />;
  };
}

export const TextField = createTextField(TextInputBox);
export const PasswordField = createTextField(PasswordInput);
export const DateField = createTextField(DateInput);
export const TimeField = createTextField(TimeInput);
export const EmailField = createTextField((props) => (
  <TextInputBox inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
));

export function ChoiceField<Values extends FieldValues, Value>({
  form,
  name,
  ...props
}: FieldBinding<Values, NoInfer<Value> | null> & ChoicesProps<Value>) {
  return <ChoiceChips<Value> {...props} {...useField<Values, Value | null>({ form, name }).input} />;
}

export function MultiChoiceField<Values extends FieldValues, Value>({
  form,
  name,
  ...props
}: FieldBinding<Values, NoInfer<Value>[]> & ChoicesProps<Value>) {
  return <MultiChoiceChips {...props} {...useField<Values, Value[]>({ form, name }).input} />;
}

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  ...props
}: FieldBinding<Values, boolean> & InputProps<ComponentProps<typeof SwitchRow>>) {
  const { value, onChange, error } = useField<Values, boolean>({ form, name }).input;
  return (
    <FieldFrame hideLabel label={props.label} error={error}>
      <SwitchRow flush {...props} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
