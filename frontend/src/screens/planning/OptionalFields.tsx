import { useState, type ReactNode } from 'react';
import { AddFieldButton } from './AddFieldButton';

interface Props {
  label: string;
  /** Expands the fields without a press. */
  hasValue: boolean;
  children: ReactNode;
}

/** Renders a button in place of `children` until pressed. It never collapses, so no value or error is hidden. */
export function OptionalFields({ label, hasValue, children }: Props) {
  const [isExpanded, setIsExpanded] = useState(hasValue);
  if (hasValue && !isExpanded) setIsExpanded(true);
  return isExpanded ? children : <AddFieldButton label={label} onPress={() => setIsExpanded(true)} />;
}
