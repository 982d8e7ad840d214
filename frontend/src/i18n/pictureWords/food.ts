import type { CategoryWords } from './types';

export const food = {
  name: { en: 'Food and drink', da: 'Mad og drikke' },
  pictures: {
    meal: { en: ['Meal', 'menu', 'meal, eat, food'], da: ['Måltid', 'spisning, madplan, menu', 'mad, spis'] },
    breakfast: {
      en: ['Breakfast', 'porridge, cereal, oatmeal, yoghurt, brunch'],
      da: ['Morgenmad', 'grød, havregryn, yoghurt, brunch'],
    },
    lunch: { en: ['Lunch', 'sandwich, lunchtime'], da: ['Frokost', 'sandwich, smørrebrød'] },
    dinner: {
      en: ['Dinner', 'supper, evening meal, stew, soup, curry, casserole, meatballs, roast, sausage, steak'],
      da: [
        'Aftensmad',
        'aftenmad, middag, middagsmad, fællesspisning, varm mad, gryderet, suppe, boller i karry, frikadeller, flæskesteg, hakkebøf, pølser',
      ],
    },
    packedLunch: {
      en: ['Packed lunch', 'pack lunch, lunchbox, lunch box, picnic'],
      da: ['Madpakke', 'madkasse, picnic'],
    },
    fruit: { en: ['Fruit', 'apple, banana, snack'], da: ['Frugt', 'æble, banan, mellemmåltid', 'snack'] },
    vegetables: {
      en: ['Vegetables', 'veg, carrot, potato'],
      da: ['Grøntsager', 'grønsager, gulerod, gulerødder, kartofler'],
    },
    bread: { en: ['Bread', 'toast, buns'], da: ['Brød', 'boller, toast, rundstykker'] },
    cake: { en: ['Cake', 'dessert, pancake, biscuit'], da: ['Kage', 'dessert, æbleskiver, vafler'] },
    sweets: { en: ['Sweets', 'candy, chocolate'], da: ['Slik', 'chokolade'] },
    iceCream: { en: ['Ice cream', 'ice lolly'], da: ['Is', 'softice, isvaffel, ispind, isbod'] },
    pizza: { en: ['Pizza', 'pizzeria'], da: ['Pizza', 'pizzeria'] },
    burger: {
      en: ['Burger', 'hamburger, fast food, takeaway, mcdonalds'],
      da: ['Burger', 'fastfood, mcdonalds'],
    },
    pasta: { en: ['Pasta', 'spaghetti, lasagne, noodles'], da: ['Pasta', 'spaghetti, lasagne, nudler'] },
    salad: { en: ['Salad', 'lettuce'], da: ['Salat', 'råkost'] },
    chicken: { en: ['Chicken', 'turkey, roast duck'], da: ['Kylling', 'andesteg, kalkun', 'and'] },
    fish: {
      en: ['Fish', 'salmon, tuna, fishcakes'],
      da: ['Fisk', 'laks, sild, tun, fiskefilet, fiskefrikadeller'],
    },
    coffee: { en: ['Coffee', 'cocoa, hot chocolate'], da: ['Kaffe', 'kakao'] },
    tea: { en: ['Tea', 'teapot'], da: ['Te', 'aftente, urtete, tekande'] },
    water: {
      en: ['Water', 'drink water, glass water, fluids', 'water, drink'],
      da: ['Vand', 'drik vand, glas vand, væske, drikkedunk', 'vand, drik'],
    },
    softDrink: {
      en: ['Soft drink', 'soda, cola, juice, lemonade, smoothie'],
      da: ['Sodavand', 'cola, juice, saft, saftevand, smoothie'],
    },
    cooking: {
      en: ['Cooking', 'cook, make dinner, make lunch, prepare dinner, prepare lunch', 'kitchen, egg'],
      da: [
        'Madlavning',
        'lav mad, lav aftensmad, lav frokost, madhold, maddag, madklub, hjemkundskab',
        'køkken, æg',
      ],
    },
    baking: {
      en: ['Baking', 'bake, bakery, dough, make cookies, make cake'],
      da: ['Bagning', 'bage, bageri, dej, bag boller, bag kage, bag brød'],
    },
  },
} satisfies CategoryWords;
