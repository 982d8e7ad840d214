import type { Language } from '@dagsro/contract';

// Listed words are in small letters, with æ, ø and å spelled ae, oe and aa.

interface Grammar {
  /** A word's inflections. A form that does not exist is harmless, since nobody types it. */
  forms: (word: string) => string[];
  /** Whether words are joined into one, as in "svømmehal". */
  compounds: boolean;
  /** Names and everyday words that would pass for a picture's word. */
  lookalikes: string[];
}

const withEndings = (stem: string, endings: string) => endings.split(' ').map((ending) => stem + ending);
const doubled = (word: string) => word + word.slice(-1);

function englishForms(word: string): string[] {
  if (word.endsWith('e')) return withEndings(word.slice(0, -1), 'es ed ing');
  if (/[^aeou]y$/.test(word)) return withEndings(word.slice(0, -1), 'ys ies ied ying');
  // One short vowel doubles the consonant after it: "car" does not give "caring".
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(word))
    return [`${word}s`, ...withEndings(doubled(word), 'ed ing')];
  return withEndings(word, /[hosx]$/.test(word) ? 's es ed ing' : 's ed ing');
}

function danishForms(word: string): string[] {
  const stems = word.endsWith('e') ? [word, word.slice(0, -1)] : [word, doubled(word)];
  return [`${word}r`, ...stems.flatMap((stem) => withEndings(stem, 'e en et er es ene erne ede'))];
}

export const GRAMMAR: Record<Language, Grammar> = {
  en: { forms: englishForms, compounds: false, lookalikes: ['training', 'parking', 'handle', 'handler'] },
  da: {
    forms: danishForms,
    compounds: true,
    lookalikes: ['malene', 'mallet', 'billet', 'bille', 'jules', 'baade', 'bankede'],
  },
};

/** A title with one of these is about what does not happen. */
export const NEGATIONS = ['no', 'not', 'cancelled', 'closed', 'ingen', 'ikke', 'aflyst', 'lukket'];

/** The word that follows tells when or who, not what: "after lunch", "Mrs Cook". */
export const ASIDES = ['before', 'after', 'mr', 'mrs', 'ms', 'foer', 'efter', 'inden', 'hr', 'fru'];

/** Sayings in which a picture's word means something else. */
export const SAYINGS = /\b(rest of|at present|i morgen|i aften|i løbet af)\b/gi;

/** Found in many words that are not about them: "evaluering", "tilbage", "parkering", "handleplan". */
export const FALSE_PARTS = ['ring', 'band', 'bage', 'park', 'handle', 'post', 'male', 'gave'];

/** No phrase reaches across these. */
export const CONJUNCTIONS = ['and', 'or', 'og', 'eller'];

/** A phrase that starts with one of these has nothing inside it: "to make bed" is not "to bed". */
export const SMALL_WORDS = ['a', 'the', 'to', 'i', 'paa', 'pa'];
