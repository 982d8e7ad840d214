import { createContext, useContext } from 'react';

/** Creates a context and a hook that throws when no provider is mounted. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`Missing provider for the ${name} context`);
    return value;
  }
  return [Context, useValue] as const;
}
