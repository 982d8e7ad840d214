import type { Language, PictureKey } from '@dagsro/contract';

/**
 * Words and phrases stand in their shortest form, parted by commas: `børst tænder` also finds
 * "Børste dine tænder". Vague words give way to all others, as `trip` does in "Trip to the zoo".
 * The name counts as a word, and as a vague one if it is listed there.
 */
type Wording = [name: string, words: string, vagueWords?: string];

export type PictureWords = Record<Language, Wording>;

export interface CategoryWords {
  name: Record<Language, string>;
  pictures: Partial<Record<PictureKey, PictureWords>>;
}
