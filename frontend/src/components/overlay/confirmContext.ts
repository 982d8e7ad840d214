import { createContext } from 'react';

export interface Question<Value> {
  title: string;
  message?: string;
  choices: readonly { value: Value; label: string; danger?: boolean }[];
  dismissLabel?: string;
}

/** Resolves to the chosen value, or to null when the question is dismissed. */
export type Confirm = <const Value>(question: Question<Value>) => Promise<Value | null>;

export const ConfirmContext = createContext<Confirm | null>(null);
