import { ChipGroup, type ChoicesProps } from './ChipGroup';

interface Props<Value> extends ChoicesProps<Value> {
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({ value, onChange, ...group }: Props<Value>) {
  return <ChipGroup {...group} role="radio" isChosen={(option) => option === value} onPress={onChange} />;
}
