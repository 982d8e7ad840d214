import { useEffect } from 'react';

/** Disables the form's submit while `isBlocked` is true. */
export function useBlockSubmit({ blockSubmit }: { blockSubmit: () => () => void }, isBlocked: boolean): void {
  useEffect(() => (isBlocked ? blockSubmit() : undefined), [isBlocked, blockSubmit]);
}
