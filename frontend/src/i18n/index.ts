// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@dagsro/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as subjects from './subjects';

type Intersection<Union> = (Union extends unknown ? (part: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;
type Texts = Intersection<(typeof subjects)[keyof typeof subjects]['en']>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

const textsIn = (language: Language): Texts =>
  Object.assign({}, ...Object.values(subjects).map((subject) => subject[language]));

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: textsIn(language) }])),
  lng: 'en',
  initAsync: false,
  // React Native shows text as text.
  interpolation: { escapeValue: false },
});

/** The app's language for a tag such as `da-DK`. */
export function languageOf(locale: string): Language {
  return LANGUAGES.find((language) => locale.toLowerCase().split(/[-_]/)[0] === language) ?? 'en';
}
