import type { CategoryWords } from './types';

export const outings = {
  name: { en: 'Outings', da: 'Ture' },
  pictures: {
    outing: { en: ['Outing', 'excursion', 'outing, trip'], da: ['Udflugt', 'ud af huset', 'udflugt, tur'] },
    forest: { en: ['Forest', 'woods, nature, park'], da: ['Skov', 'natur, park'] },
    beach: { en: ['Beach', 'seaside'], da: ['Strand', 'badetur'] },
    playground: {
      en: ['Playground', 'swing, slide, play outside, recess'],
      da: ['Legeplads', 'gynge, rutsjebane, frikvarter'],
    },
    cinema: { en: ['Cinema', 'the movies, popcorn'], da: ['Biograf', 'bio, biffen, popcorn'] },
    theatre: {
      en: ['Theatre', 'theater, drama, musical'],
      da: ['Teater', 'drama, musical, revy, forestilling'],
    },
    library: { en: ['Library', 'books'], da: ['Bibliotek', 'bøger, bogbus'] },
    museum: { en: ['Museum', 'exhibition, gallery'], da: ['Museum', 'museet, udstilling'] },
    church: { en: ['Church', 'chapel'], da: ['Kirke', 'gudstjeneste, konfirmation'] },
    mosque: { en: ['Mosque', 'friday prayer, eid'], da: ['Moské', 'fredagsbøn, eid'] },
    zoo: { en: ['Zoo', 'safari', 'animals'], da: ['Zoo', 'zoologisk, dyrepark', 'dyr'] },
    farm: { en: ['Farm', 'cow, feed animals'], da: ['Bondegård', 'stald, landbrug, dyrskue, fodre dyr'] },
    funfair: {
      en: ['Funfair', 'tivoli, theme park, amusement park, legoland'],
      da: ['Tivoli', 'forlystelsespark, sommerland, legoland'],
    },
    shops: {
      en: ['Shops', 'shopping centre, clothes shopping, mall, market', 'town'],
      da: ['Butikker', 'butik, shoppe, storcenter, marked, bytur, køb tøj'],
    },
    cafe: { en: ['Café', 'restaurant, canteen, eat out'], da: ['Café', 'restaurant, kantine, spis ude'] },
    campfire: {
      en: ['Campfire', 'bonfire, barbecue, bbq'],
      da: ['Bål', 'bålhygge, bålmad, snobrød, sankthans, sankt hans, grill'],
    },
    camping: {
      en: ['Camping', 'camp, tent, scouts'],
      da: ['Telttur', 'telt, camping, shelter, spejder, lejr'],
    },
    fishing: { en: ['Fishing', 'angling'], da: ['Fisketur', 'fiske, fiskeri'] },
    holiday: {
      en: ['Holiday', 'vacation, suitcase', 'travel'],
      da: ['Ferie', 'kuffert, koloni, sommerhus', 'rejse'],
    },
  },
} satisfies CategoryWords;
