import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, PICTURE_KEYS } from '@dagsro/contract';
import { PICTURE_IMAGES } from '../src/assets/pictures/images';
import { PICTURE_CATEGORIES, pictureName, searchPictures, suggestPicture } from '../src/utils/pictureSearch';

describe('the catalogue', () => {
  test('every key has an image of its own, with a name that Android accepts', () => {
    const folder = join(__dirname, '../src/assets/pictures/png');
    const files = readdirSync(folder).filter((name) => /^[a-z][a-z0-9_]*\.png$/.test(name));
    const drawings = new Set(files.map((name) => readFileSync(join(folder, name), 'base64')));
    expect(drawings.size).toBe(PICTURE_KEYS.length);
    expect(PICTURE_KEYS.filter((key) => !PICTURE_IMAGES[key])).toEqual([]);
  });

  test('every key is in one category', () => {
    expect(PICTURE_CATEGORIES.flatMap(({ keys }) => keys).sort()).toEqual([...PICTURE_KEYS].sort());
  });

  test.each(LANGUAGES)('every key has a name in %s that suggests it and finds it', (language) => {
    const names = PICTURE_KEYS.map((key) => pictureName(key, language));
    expect(names.map((name) => suggestPicture(name, language))).toEqual(PICTURE_KEYS);
    expect(names.map((name) => searchPictures(name)[0])).toEqual(PICTURE_KEYS);
  });
});

const TITLES = {
  inflections: {
    da: { Tandlægen: 'dentist', 'Bussen kommer': 'bus', Fys: 'physio' },
    en: { Dancing: 'dance', 'Mopping the hall': 'mop', 'Caring for others': null },
  },
  compounds: {
    da: {
      'Svømmehal med Ali': 'swimming',
      Vasketøj: 'laundry',
      Gåtur: 'walk',
      Morgenmad: 'breakfast',
      Handleplansmøde: 'meeting',
      Pizzaaften: 'pizza',
      Evaluering: null,
      'Tilbage kl. 15': null,
    },
  },
  phrases: {
    da: { 'Børste tænder': 'brushTeeth', 'Vask dine hænder': 'washHands', 'Gå i seng': 'sleep' },
    en: {
      'Pack lunch': 'packedLunch',
      "Remember to make Lone's bed": 'makeBed',
      'Wash face and hands': 'wash',
    },
  },
  'the main thing among several': {
    da: { 'Tur i zoo': 'zoo', 'Ring til mor': 'phone', 'Efter frokost: gåtur': 'walk' },
    en: {
      'Help Jonas shower': 'shower',
      'Water the plants': 'plants',
      'Mum’s birthday': 'birthday',
      "Doctor's appointment": 'doctor',
    },
  },
  'other spellings': {
    da: { '  SVOEMNING ': 'swimming', svomning: 'swimming', gaatur: 'walk', Cafe: 'cafe' },
  },
  'å and ø in short words': {
    da: { Båd: 'boat', 'Lone får besøg': 'visit', 'Måle op': null },
  },
  'words that differ between the languages': {
    da: {
      Bad: 'shower',
      Mad: 'meal',
      And: 'chicken',
      Is: 'iceCream',
      Tag: null,
      'Lone skal giftes': null,
      Gift: null,
    },
    en: { 'Bad day': null, 'Jonas is mad': null, 'Ali and Lone': null, Tag: null, Gift: 'present' },
  },
  'a title in the other language': {
    da: { 'Swimming with Ali': 'swimming' },
    en: { Tandlægen: 'dentist', 'Fix the door handle': null },
  },
  'names and filler': {
    da: { 'Mette Skovgaard': null, 'Malene og Morten': null, 'Husk i morgen': null, '': null },
    en: { 'See Mrs Cook': null, 'The rest of the week': null, constructor: null, '?! 12': null },
  },
  'what does not happen': {
    da: { 'Svømning aflyst': null },
    en: { 'No school today': null },
  },
};

describe.each(Object.entries(TITLES))('a suggestion handles %s', (_kind, titles) => {
  const rows = LANGUAGES.flatMap((language) =>
    Object.entries(titles[language] ?? {}).map((row) => [language, ...row]),
  );
  test.each(rows)('%s: "%s" gives %s', (language, title, key) => {
    expect(suggestPicture(title, language)).toBe(key);
  });
});

describe('search', () => {
  test.each([
    ['dentist', 'dentist'],
    ['TANDLAEGE', 'dentist'],
    ['svom', 'swimming'],
    ['fodsels', 'birthday'],
    ['  brush   te', 'brushTeeth'],
    ['bad', 'shower'],
    ['båd', 'boat'],
  ])('"%s" puts %s first', (search, key) => {
    expect(searchPictures(search)[0]).toBe(key);
  });

  test('finds a word inside others, and each picture once', () => {
    expect(searchPictures('læge').sort()).toEqual(['dentist', 'doctor', 'glasses', 'hearing']);
  });

  test('gives everything for no text and nothing for an unknown word', () => {
    expect(searchPictures(' ')).toEqual(PICTURE_KEYS);
    expect(searchPictures('xyzzy')).toEqual([]);
  });
});
