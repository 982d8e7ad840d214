import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Calls `onChange` with each new `suggestion` while `value` still equals the previous one, so a value that
 * the user entered is never overwritten. An undefined `suggestion` changes nothing.
 */
export function useSuggestedValue<Value extends string | null>(
  value: Value,
  suggestion: Value | undefined,
  onChange: (value: Value) => void,
): void {
  const previousSuggestion = useRef(suggestion);
  const applySuggestion = useEffectEvent((nextSuggestion: Value) => {
    if (value === previousSuggestion.current && value !== nextSuggestion) onChange(nextSuggestion);
    previousSuggestion.current = nextSuggestion;
  });
  useEffect(() => {
    if (suggestion !== undefined) applySuggestion(suggestion);
  }, [suggestion]);
}
