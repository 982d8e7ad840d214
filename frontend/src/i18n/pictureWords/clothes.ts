import type { CategoryWords } from './types';

export const clothes = {
  name: { en: 'Clothes', da: 'Tøj' },
  pictures: {
    getDressed: {
      en: ['Get dressed', 'dress, undress, shirt, jumper, sweater, pyjamas, get changed, pjs', 'clothes'],
      da: ['Tøj på', 'påklædning, omklædning, klæd om, skift tøj, trøje, bluse, skjorte, nattøj', 'tøj'],
    },
    trousers: { en: ['Trousers', 'jeans, shorts'], da: ['Bukser', 'shorts, jeans'] },
    underwear: { en: ['Underwear', 'underpants, knickers'], da: ['Undertøj', 'underbukser, trusser'] },
    socks: { en: ['Socks', 'sock, stockings'], da: ['Strømper', 'strømpe, sokker'] },
    shoes: {
      en: ['Shoes', 'shoe, boots, trainers, slippers, wellies'],
      da: ['Sko', 'støvler, sandaler, hjemmesko, indesko'],
    },
    coat: { en: ['Coat', 'jacket'], da: ['Jakke', 'frakke, overtøj, flyverdragt'] },
    gloves: { en: ['Gloves', 'mittens'], da: ['Vanter', 'handsker, luffer'] },
    rainwear: {
      en: ['Rainwear', 'raincoat, umbrella, waterproofs', 'rain'],
      da: ['Regntøj', 'regnjakke, regnbukser, paraply', 'regnvejr'],
    },
    glasses: {
      en: ['Glasses', 'optician, eye test, eye doctor'],
      da: ['Briller', 'brille, optiker, øjenlæge, synsprøve'],
    },
    bag: {
      en: ['Bag', 'pack bag, backpack, rucksack, school bag', 'bag'],
      da: ['Taske', 'pak taske, rygsæk, skoletaske'],
    },
  },
} satisfies CategoryWords;
