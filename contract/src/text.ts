import type { Language } from './access';

const SPELLINGS: Record<string, string> = { æ: 'ae', ø: 'o', oe: 'o', aa: 'a', ð: 'd' };

/** Drops case, accents and the ways to spell æ, ø and å, so that `soren` and `Soeren` equal `Søren`. */
export function foldText(value: string): string {
  return value
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/æ|ø|oe|aa|ð/g, (letters) => SPELLINGS[letters] ?? letters);
}

/** A test for text that holds every word of the search. */
export function searchFor(search: string): (value: string) => boolean {
  const words = foldText(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (value) => {
    const folded = foldText(value);
    return words.every((word) => folded.includes(word));
  };
}

const collators: Partial<Record<Language, Intl.Collator>> = {};

/** Alphabetical order in a language: Danish ends with Æ, Ø and Å, and sorts Aa as Å. */
export function alphabetical(language: Language): (a: string, b: string) => number {
  const collator = (collators[language] ??= new Intl.Collator(language));
  return (a, b) => collator.compare(a, b);
}
