import type { CategoryWords } from './types';

export const rest = {
  name: { en: 'Rest and sleep', da: 'Hvile og søvn' },
  pictures: {
    wakeUp: {
      en: ['Wake up', 'wake, get up, alarm clock'],
      da: ['Stå op', 'vågn, vække, vækning, vækkes, vækkeur'],
    },
    morning: {
      en: ['Morning', 'sunrise, morning routine', 'morning'],
      da: ['Morgen', 'morgenrutine, godmorgen', 'morgen'],
    },
    evening: {
      en: ['Evening', 'evening routine', 'evening, night'],
      da: ['Aften', 'aftenrutine', 'aften, nat'],
    },
    sleep: {
      en: ['Sleep', 'bedtime, goodnight, to bed', 'bed'],
      da: ['Sove', 'sov, sengetid, i seng, godnat, søvn, putning'],
    },
    nap: { en: ['Nap', 'snooze, lie down'], da: ['Lur', 'middagslur, middagssøvn, sov til middag'] },
    rest: {
      en: ['Rest', 'relax, chill, quiet time, free time, sofa, sensory room', 'break'],
      da: ['Pause', 'hvil, slap af, afslapning, alenetid, rolig tid, sofa, sanserum, snoezel', 'hygge, ro'],
    },
    home: { en: ['Home', 'go home', 'home'], da: ['Hjem', 'hjemmedag, hjemmeweekend', 'hjem'] },
  },
} satisfies CategoryWords;
