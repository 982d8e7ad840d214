import type { CategoryWords } from './types';

export const hygiene = {
  name: { en: 'Washing and care', da: 'Bad og pleje' },
  pictures: {
    shower: {
      en: ['Shower', 'wash hair, hair wash, shampoo', 'towel'],
      da: ['Bad', 'brusebad, bruser, vask hår, hårvask, shampoo, morgenbad, aftenbad, badedag', 'håndklæde'],
    },
    bath: { en: ['Bath', 'bathtub, bathe, spa'], da: ['Karbad', 'badekar, spa, spabad, boblebad'] },
    brushTeeth: {
      en: ['Brush teeth', 'teeth, toothbrush, toothpaste, clean teeth, floss, dentures'],
      da: [
        'Børste tænder',
        'børst tænder, tandbørste, tandbørstning, tandpasta, tandtråd, mundpleje, tænderne',
      ],
    },
    toilet: { en: ['Toilet', 'loo, wc, flush', 'bathroom'], da: ['Toilet', 'wc', 'badeværelse'] },
    washHands: {
      en: ['Wash hands', 'hand wash, handwashing, sanitiser', 'hands'],
      da: ['Vaske hænder', 'vask hænder, håndvask, håndsprit', 'hænder'],
    },
    wash: {
      en: ['Wash', 'soap, wash face, hygiene, personal care', 'wash'],
      da: ['Vaske sig', 'sæbe, vask ansigt, vask dig, hygiejne, personlig pleje, etagevask'],
    },
    combHair: {
      en: ['Comb hair', 'comb, brush hair, hairbrush', 'hair'],
      da: ['Rede hår', 'red hår, børst hår, hårbørste, kam', 'hår'],
    },
    shave: { en: ['Shave', 'razor, beard'], da: ['Barbering', 'barber, skæg, skraber'] },
    lotion: {
      en: ['Lotion', 'sunscreen, sun cream, moisturiser, deodorant, ointment', 'cream'],
      da: ['Creme', 'solcreme, lotion, deodorant, deo, salve'],
    },
    nails: {
      en: ['Nails', 'nail, manicure, toenails, fingernails'],
      da: ['Negle', 'negl, klip negle, manicure'],
    },
    haircut: {
      en: ['Hairdresser', 'haircut, hair cut, barber'],
      da: ['Frisør', 'klipning, klippes, klip hår'],
    },
    makeUp: { en: ['Make-up', 'makeup, lipstick'], da: ['Makeup', 'sminke, læbestift'] },
  },
} satisfies CategoryWords;
