import { foldText, LANGUAGES, PICTURE_KEYS, type Language, type PictureKey } from '@dagsro/contract';
import { CATEGORY_WORDS, PICTURE_WORDS } from '../i18n/pictureWords';
import { picturesInTitle } from './pictureSuggestion';
import { pictureTerms, type PictureTerm } from './pictureDictionary';

export { suggestPicture } from './pictureSuggestion';

export interface PictureCategory {
  id: string;
  name: Record<Language, string>;
  keys: PictureKey[];
}

export const PICTURE_CATEGORIES: PictureCategory[] = Object.entries(CATEGORY_WORDS).map(
  ([id, { name, pictures }]) => ({ id, name, keys: PICTURE_KEYS.filter((key) => key in pictures) }),
);

export function pictureName(key: PictureKey, language: Language): string {
  return PICTURE_WORDS[key][language][0];
}

/** Fewer letters than this are found inside nearly every word. */
const SHORTEST_INSIDE = 3;

let foldedTerms: PictureTerm[] | undefined;

function picturesWhere(fits: (text: string) => boolean): PictureKey[] {
  foldedTerms ??= LANGUAGES.flatMap(pictureTerms)
    .map((term) => ({ ...term, text: foldText(term.text) }))
    .sort((a, b) => Number(b.isName) - Number(a.isName));
  return foldedTerms.filter(({ text }) => fits(text)).map(({ key }) => key);
}

/** Searches both languages at once, best first. An empty search gives every picture. */
export function searchPictures(search: string): PictureKey[] {
  const wanted = foldText(search).trim().replace(/\s+/g, ' ');
  if (!wanted) return [...PICTURE_KEYS];
  const found = new Set([
    ...picturesWhere((text) => wanted.includes(' ') && text.startsWith(wanted)),
    ...picturesInTitle(search, LANGUAGES),
    ...picturesWhere((text) => text === wanted),
    ...picturesWhere((text) => ` ${text}`.includes(` ${wanted}`)),
    ...picturesWhere((text) => wanted.length >= SHORTEST_INSIDE && text.includes(wanted)),
  ]);
  return [...found];
}
