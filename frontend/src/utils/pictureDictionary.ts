import { foldText, PICTURE_KEYS, type Language, type PictureKey } from '@dagsro/contract';
import { PICTURE_WORDS } from '../i18n/pictureWords';
import { FALSE_PARTS, GRAMMAR } from '../i18n/pictureWords/grammar';

/** Words up to this length are easily mistaken: "båd" for "bad", and Danish "gift" for English. */
export const SHORT_WORD = 4;
/** A compound is read by a known part, when enough letters remain to be a word of their own. */
const SHORTEST_PART = 4;
const SHORTEST_REMAINDER = 3;

export interface PictureTerm {
  key: PictureKey;
  text: string;
  isName: boolean;
  isVague: boolean;
}

/** A term, filed under each form of its first word, with the forms of each word that must follow. */
export type Entry = PictureTerm & { following: string[][] };
type Dictionary = Map<string, Entry[]>;

const listed = (words = '') => words.split(', ').filter(Boolean);

/** Every name, word and phrase that stands for a picture in a language. */
export function pictureTerms(language: Language): PictureTerm[] {
  return PICTURE_KEYS.flatMap((key) => {
    const [label, words, vagueWords] = PICTURE_WORDS[key][language];
    const name = label.toLowerCase();
    const vague = listed(vagueWords);
    const texts = new Set([name, ...listed(words), ...vague]);
    return [...texts].map((text) => ({ key, text, isName: text === name, isVague: vague.includes(text) }));
  });
}

/** Words as they are filed. Unlike `foldText` it keeps å and ø apart from a and o: "får" is not "far". */
export function spell(text: string): string[] {
  const letters = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/æ/g, 'ae')
    .replace(/ø/g, 'oe')
    .replace(/a\u030a/g, 'aa');
  return letters.replace(/[\u0300-\u036f'’]/g, '').match(/[a-z]+/g) ?? [];
}

function buildDictionary(language: Language): Dictionary {
  const dictionary: Dictionary = new Map();
  const formsOf = (word: string) => [word, ...GRAMMAR[language].forms(word)];
  for (const term of pictureTerms(language)) {
    const spellings = new Set([term.text, term.text.length > SHORT_WORD ? foldText(term.text) : term.text]);
    for (const spelling of spellings) {
      const [first = [], ...following] = spell(spelling).map(formsOf);
      const entry = { ...term, following };
      for (const form of first) dictionary.set(form, [...(dictionary.get(form) ?? []), entry]);
    }
  }
  return dictionary;
}

const dictionaries: Partial<Record<Language, Dictionary>> = {};

export function lookUp(word: string, language: Language): Entry[] {
  return (dictionaries[language] ??= buildDictionary(language)).get(word) ?? [];
}

/** A compound is what its end says ("husmøde") or, where that says little, its start ("pizzaaften"). */
export function lookUpCompound(word: string, language: Language): Entry[] {
  const lengths: number[] = [];
  for (let length = SHORTEST_PART; length <= word.length - SHORTEST_REMAINDER; length++) lengths.push(length);
  const entriesOf = (partOf: (length: number) => string) =>
    lengths
      .flatMap((length) => lookUp(partOf(length), language))
      .filter(
        ({ text, following }) =>
          following.length === 0 && text.length >= SHORTEST_PART && !FALSE_PARTS.includes(text),
      );
  const ends = entriesOf((length) => word.slice(-length));
  return ends.some(({ isVague }) => !isVague)
    ? ends
    : [...ends, ...entriesOf((length) => word.slice(0, length))];
}
