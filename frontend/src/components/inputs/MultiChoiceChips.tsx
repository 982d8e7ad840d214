import { toggleValue } from '../../utils/collections';
import { ChipGroup, type ChoicesProps } from './ChipGroup';

interface Props<Value> extends ChoicesProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceChips<Value>({ value, onChange, ...group }: Props<Value>) {
  const isChosen = (option: Value) => value.includes(option);
  const toggle = (option: Value) => onChange(toggleValue(value, option));
  return <ChipGroup {...group} role="checkbox" isChosen={isChosen} onPress={toggle} />;
}
