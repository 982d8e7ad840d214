import type { CategoryWords } from './types';

export const celebrations = {
  name: { en: 'Celebrations', da: 'Fest og højtid' },
  pictures: {
    birthday: { en: ['Birthday', 'bday'], da: ['Fødselsdag', 'fødselar'] },
    party: {
      en: ['Party', 'celebrate, celebration, disco, fancy dress, new year, carnival, festival'],
      da: ['Fest', 'fejre, diskotek, disko, nytår, fastelavn, fredagsbar, jubilæum'],
    },
    present: { en: ['Gift', 'presents, a present'], da: ['Gave', 'pakkeleg'] },
    christmas: {
      en: ['Christmas', 'xmas, advent, santa'],
      da: ['Jul', 'jule, juleaften, julefrokost, advent, nisse'],
    },
    easter: { en: ['Easter', 'egg hunt'], da: ['Påske', 'påskefrokost, gækkebrev'] },
    halloween: { en: ['Halloween', 'pumpkin'], da: ['Halloween', 'græskar'] },
  },
} satisfies CategoryWords;
