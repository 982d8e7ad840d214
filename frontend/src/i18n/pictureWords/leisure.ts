import type { CategoryWords } from './types';

export const leisure = {
  name: { en: 'Free time', da: 'Fritid' },
  pictures: {
    music: { en: ['Music', 'concert'], da: ['Musik', 'koncert, rytmik, musikskole'] },
    singing: {
      en: ['Singing', 'sing, song, choir, karaoke, singalong'],
      da: ['Sang', 'syng, kor, korøvelse, karaoke'],
    },
    band: { en: ['Band', 'guitar, drum'], da: ['Band', 'guitar, tromme, orkester, sammenspil'] },
    listen: {
      en: ['Listen', 'headphones, audiobook, podcast, radio', 'listen'],
      da: ['Lytte', 'høretelefoner, lydbog, podcast, radio', 'lytte, lyt'],
    },
    tv: {
      en: ['TV', 'television, telly, netflix, movie, film, cartoon'],
      da: ['Tv', 'fjernsyn, netflix, film, serie, tegnefilm, disney'],
    },
    gaming: {
      en: ['Gaming', 'playstation, xbox, nintendo, wii, video game, computer game, fifa, minecraft'],
      da: ['Gaming', 'game, playstation, xbox, nintendo, wii, computerspil, spil computer, fifa, minecraft'],
    },
    tablet: {
      en: ['Screen time', 'ipad, youtube, the tablet'],
      da: ['Skærmtid', 'ipad, youtube, på tablet'],
    },
    boardGame: {
      en: ['Board game', 'dice, ludo, bingo, yahtzee', 'game'],
      da: ['Brætspil', 'terning, ludo, banko, bingo, yatzy, spilleaften', 'spil'],
    },
    cards: { en: ['Card game', 'play cards, uno', 'cards'], da: ['Kortspil', 'spil kort, uno'] },
    puzzle: { en: ['Puzzle', 'jigsaw'], da: ['Puslespil', 'puslebrik'] },
    painting: { en: ['Painting', 'paint, art'], da: ['Maling', 'mal, male, kunst'] },
    drawing: {
      en: ['Drawing', 'draw, colouring, coloring, crayon'],
      da: ['Tegning', 'tegne, farvelæg, malebog'],
    },
    crafts: {
      en: ['Crafts', 'craft, creative, beads, scissors, clay, pottery'],
      da: ['Krea', 'kreativ, perler, hobby, klippe klistre, saks, perle, keramik'],
    },
    knitting: {
      en: ['Knitting', 'knit, crochet, sew, yarn'],
      da: ['Strikning', 'strik, hækle, sy, syning, garn, håndarbejde'],
    },
    play: {
      en: ['Play', 'toy, lego, playtime, teddy', 'play'],
      da: ['Leg', 'legetøj, legetid, legeaftale, lego, bamse'],
    },
    photo: { en: ['Photo', 'camera, photographer, take pictures'], da: ['Foto', 'kamera, tag billeder'] },
    dog: { en: ['Dog', 'puppy, walk dog'], da: ['Hund', 'besøgshund, hvalp'] },
  },
} satisfies CategoryWords;
