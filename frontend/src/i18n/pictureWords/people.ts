import type { CategoryWords } from './types';

export const people = {
  name: { en: 'People and visits', da: 'Mennesker og besøg' },
  pictures: {
    family: {
      en: ['Family', 'parent, relatives, sister, brother'],
      da: ['Familie', 'forældre, pårørende, søster, bror, søskende'],
    },
    mother: { en: ['Mum', 'mother, mom, mummy'], da: ['Mor', 'moder'] },
    father: { en: ['Dad', 'father, daddy'], da: ['Far', 'papfar'] },
    grandmother: {
      en: ['Grandma', 'grandmother, granny, grandparents'],
      da: ['Bedstemor', 'mormor, farmor, oldemor, bedsteforældre'],
    },
    grandfather: { en: ['Grandpa', 'grandfather, grandad'], da: ['Bedstefar', 'morfar, farfar, oldefar'] },
    friends: { en: ['Friends', 'friend', 'club'], da: ['Venner', 'ven, veninde, besøgsven', 'klub, samvær'] },
    partner: { en: ['Partner', 'girlfriend, boyfriend, wife, husband'], da: ['Kæreste', 'date, ægtefælle'] },
    visit: {
      en: ['Visit', 'visitor, guest', 'visit, welcome, goodbye'],
      da: ['Besøg', 'gæst', 'besøg, velkommen, farvel'],
    },
    meeting: {
      en: ['Meeting', 'assembly, circle time, council'],
      da: ['Møde', 'samling, beboerråd, elevråd'],
    },
    talk: {
      en: ['Talk', 'chat, conversation, psychologist, counselling, speech, social worker, key worker'],
      da: ['Samtale', 'snak, psykolog, talepædagog, logopæd, sagsbehandler, kontaktperson'],
    },
    phone: {
      en: ['Phone', 'call, telephone, facetime, ring'],
      da: ['Telefon', 'ring, opkald, facetime', 'mobil'],
    },
  },
} satisfies CategoryWords;
