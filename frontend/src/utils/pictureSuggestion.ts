import { LANGUAGES, type Language, type PictureKey } from '@dagsro/contract';
import { ASIDES, CONJUNCTIONS, GRAMMAR, NEGATIONS, SAYINGS, SMALL_WORDS } from '../i18n/pictureWords/grammar';
import { lookUp, lookUpCompound, SHORT_WORD, spell, type Entry } from './pictureDictionary';

/** How many words may stand inside a phrase, as in "make Lone's bed". */
const PHRASE_GAP = 2;

interface Word {
  text: string;
  /** Has a capital inside the title, like the surname in "Mette Skovgaard". */
  mayBeName: boolean;
  /** Like the first word of "Mum's birthday". */
  isOwner: boolean;
}

function wordsOf(title: string): Word[] {
  const typed = title.replace(SAYINGS, '').trim().split(/\s+/);
  return typed.flatMap((word, position) =>
    spell(word).map((text) => ({
      text,
      mayBeName: position > 0 && /^[A-ZÆØÅ][a-zæøå]/.test(word),
      isOwner: /['’]s$/i.test(word),
    })),
  );
}

function entriesFor({ text, mayBeName }: Word, language: Language): Entry[] {
  const { compounds, lookalikes } = GRAMMAR[language];
  if (lookalikes.includes(text)) return [];
  const whole = lookUp(text, language);
  return whole.length === 0 && compounds && !mayBeName ? lookUpCompound(text, language) : whole;
}

function completesPhrase({ following }: Entry, first: Word, rest: Word[]): boolean {
  const reach = rest.slice(0, following.length + (SMALL_WORDS.includes(first.text) ? 0 : PHRASE_GAP));
  const end = reach.findIndex(({ text }) => CONJUNCTIONS.includes(text));
  const phrase = end < 0 ? reach : reach.slice(0, end);
  return following.every((forms) => phrase.some(({ text }) => forms.includes(text)));
}

function matchesIn(words: Word[], language: Language) {
  return words.flatMap((word, position) => {
    if (ASIDES.includes(words[position - 1]?.text ?? '')) return [];
    return entriesFor(word, language)
      .filter((entry) => completesPhrase(entry, word, words.slice(position + 1)))
      .map(({ key, text, isVague }) => ({
        key,
        doubt: Number(isVague || word.isOwner),
        position,
        length: text.length,
      }));
  });
}

/** Precise words come before vague ones, then early before late, then long before short. */
function rankedPictures(words: Word[], languages: readonly Language[]): PictureKey[] {
  return languages
    .flatMap((language) => matchesIn(words, language))
    .sort((a, b) => a.doubt - b.doubt || a.position - b.position || b.length - a.length)
    .map(({ key }) => key);
}

/** Every picture that a title mentions, best first. */
export function picturesInTitle(title: string, languages: readonly Language[]): PictureKey[] {
  return rankedPictures(wordsOf(title), languages);
}

/** The picture for a title, or null rather than a guess. Long words count in the other language too. */
export function suggestPicture(title: string, language: Language): PictureKey | null {
  const words = wordsOf(title);
  if (words.some(({ text }) => NEGATIONS.includes(text))) return null;
  const isUnmistakable = ({ text }: Word) =>
    ASIDES.includes(text) || (text.length > SHORT_WORD && !GRAMMAR[language].lookalikes.includes(text));
  return (
    rankedPictures(words, [language])[0] ?? rankedPictures(words.filter(isUnmistakable), LANGUAGES)[0] ?? null
  );
}
