import type { CategoryWords } from './types';

export const chores = {
  name: { en: 'Chores', da: 'Pligter' },
  pictures: {
    cleaning: {
      en: ['Cleaning', 'tidy, sweep, vacuum, hoover, dust', 'cleaning, clean'],
      da: ['Rengøring', 'gør rent, rengør, ryd op, oprydning, støvsug, fej'],
    },
    mop: {
      en: ['Mop the floor', 'mop, wash floor, bucket'],
      da: ['Vaske gulv', 'vask gulv, gulvvask, moppe, spand'],
    },
    laundry: {
      en: [
        'Laundry',
        'wash clothes, washing machine, the washing, wash on, fold clothes, dryer, clothes away, ironing',
      ],
      da: [
        'Vasketøj',
        'vask tøj, tøjvask, vask over, vaskemaskine, vaskeri, vaskedag, vasketid, tørretumbler, tøj sammen, hæng tøj, tøj på plads, strygning',
      ],
    },
    dishes: {
      en: ['Wash up', 'dishes, dishwasher, the washing up'],
      da: ['Opvask', 'vask op, opvaskemaskine'],
    },
    setTable: {
      en: ['Set the table', 'set table, lay table, clear table, cutlery'],
      da: ['Dække bord', 'dæk bord, dæk op, borddækning, ryd bord, tag af bordet, bestik'],
    },
    wipe: {
      en: ['Wipe', 'disinfect, clean table'],
      da: ['Tørre af', 'tør bord, tør støv, puds vinduer, sprit af, afspritning, aftørring'],
    },
    rubbish: {
      en: ['Rubbish', 'bin, trash, garbage, waste'],
      da: ['Skrald', 'affald, skraldespand, papirkurv'],
    },
    recycling: {
      en: ['Recycling', 'recycle, sort waste, return bottles'],
      da: ['Genbrug', 'pant, pantflasker, sorter affald, affaldssortering'],
    },
    makeBed: {
      en: ['Make the bed', 'make bed, change bed, bedding, bed linen, sheets, strip bed'],
      da: ['Rede seng', 'red seng, sengetøj, sengeredning, lagen, skift seng'],
    },
    plants: { en: ['Water the plants', 'plant, flowers'], da: ['Vande blomster', 'blomst, plante'] },
    garden: {
      en: ['Gardening', 'garden, weed, rake, greenhouse'],
      da: ['Havearbejde', 'haven, havehold, havegruppe, køkkenhave, luge, ukrudt, drivhus'],
    },
    mowLawn: { en: ['Mow the lawn', 'mow, lawn, grass'], da: ['Slå græs', 'græs, plæne'] },
    shopping: {
      en: ['Shopping', 'groceries, grocery, supermarket, buy, shop'],
      da: [
        'Indkøb',
        'køb, shopping, handle, supermarked, købmand, netto, rema, føtex, brugsen, bilka, lidl, varer',
      ],
    },
    money: {
      en: ['Money', 'bank, budget, pay, cash, wallet, purse'],
      da: ['Penge', 'bank, budget, betal, økonomi, pung, regninger'],
    },
    post: { en: ['Post', 'letter, postbox, mail, email'], da: ['Post', 'brev, mail, e-boks'] },
    charge: { en: ['Charge', 'charger, battery'], da: ['Oplade', 'oplad, lad op, opladning, batteri'] },
  },
} satisfies CategoryWords;
