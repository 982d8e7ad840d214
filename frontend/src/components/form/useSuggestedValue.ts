import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Calls `onChange` with each new `suggestion` while `value` still equals the previous one, so a value that
 * the user entered is never overwritten. A null `suggestion` changes nothing.
 */
export function useSuggestedValue<Suggestion extends string>(
  value: string,
  suggestion: Suggestion | null,
  onChange: (suggestion: Suggestion) => void,
): void {
  const previousSuggestion = useRef<string>(suggestion ?? '');
  const applySuggestion = useEffectEvent((nextSuggestion: Suggestion) => {
    if (value === previousSuggestion.current && value !== nextSuggestion) onChange(nextSuggestion);
    previousSuggestion.current = nextSuggestion;
  });
  useEffect(() => {
    if (suggestion !== null) applySuggestion(suggestion);
  }, [suggestion]);
}
