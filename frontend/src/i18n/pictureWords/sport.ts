import type { CategoryWords } from './types';

export const sport = {
  name: { en: 'Sport', da: 'Motion' },
  pictures: {
    walk: {
      en: ['Walk', 'hike, stroll'],
      da: ['Gåtur', 'gå tur, vandretur, vandring, travetur, spadseretur'],
    },
    running: { en: ['Running', 'jog, a run', 'run'], da: ['Løb', 'løbe, motionsløb, jogging'] },
    cycling: { en: ['Cycling', 'cycle, bike, bicycle'], da: ['Cykling', 'cykel, cykle'] },
    swimming: {
      en: ['Swimming', 'swim, swimsuit, hydrotherapy, aqua', 'pool'],
      da: ['Svømning', 'svøm, svømme, bassin, badetøj, badeland, vandgymnastik'],
    },
    gym: {
      en: ['Gym', 'fitness, workout, work out, weights, pe', 'exercise, sport'],
      da: ['Træning', 'fitness, styrketræning, idræt, gymnastik, motion', 'træning, træne, sport'],
    },
    football: { en: ['Football', 'soccer', 'ball'], da: ['Fodbold', 'boldspil', 'bold'] },
    handball: { en: ['Handball', 'dodgeball'], da: ['Håndbold', 'høvdingebold'] },
    badminton: { en: ['Badminton', 'shuttlecock'], da: ['Badminton', 'fjerbold'] },
    tableTennis: { en: ['Table tennis', 'ping pong'], da: ['Bordtennis', 'pingpong'] },
    bowling: { en: ['Bowling', 'skittles'], da: ['Bowling', 'bowle'] },
    riding: {
      en: ['Horse riding', 'horse, pony, stables', 'riding'],
      da: ['Ridning', 'ride, hest, pony, rideskole, ridefysioterapi'],
    },
    dance: { en: ['Dance', 'zumba'], da: ['Dans', 'zumba, danseskole'] },
    yoga: { en: ['Yoga', 'mindfulness, meditation'], da: ['Yoga', 'mindfulness, meditation, afspænding'] },
  },
} satisfies CategoryWords;
