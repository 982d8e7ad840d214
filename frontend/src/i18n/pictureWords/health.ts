import type { CategoryWords } from './types';

export const health = {
  name: { en: 'Health', da: 'Sundhed' },
  pictures: {
    doctor: {
      en: [
        'Doctor',
        'gp, psychiatrist, health check, blood pressure, neurologist, dermatologist',
        'check-up',
      ],
      da: ['Læge', 'doktor, psykiater, sundhedstjek, helbredstjek, blodtryk, neurolog'],
    },
    dentist: {
      en: ['Dentist', 'dental, hygienist, toothache'],
      da: ['Tandlæge', 'tandplejer, tandpleje, tandpine, tandeftersyn'],
    },
    nurse: {
      en: ['Nurse', 'health visitor'],
      da: ['Sygeplejerske', 'sygepleje, sundhedsplejerske, hjemmepleje'],
    },
    hospital: {
      en: ['Hospital', 'x-ray, outpatient', 'clinic, scan'],
      da: ['Hospital', 'sygehus, ambulatorium, skadestue, røntgen', 'scanning'],
    },
    medicine: {
      en: [
        'Medicine',
        'medication, meds, pill, tablets, vitamin, pharmacy, chemist, prescription, drops, inhaler, painkiller',
      ],
      da: [
        'Medicin',
        'pille, tabletter, vitamin, apotek, recept, dosering, dråber, inhalator, smertestillende',
      ],
    },
    injection: {
      en: ['Injection', 'vaccine, vaccination, jab, blood test, blood sample, insulin'],
      da: ['Sprøjte', 'vaccine, vaccination, blodprøve, insulin, indsprøjtning'],
    },
    physio: {
      en: ['Physiotherapy', 'physio, physiotherapist, physical therapy, stretch', 'exercises'],
      da: ['Fysioterapi', 'fys, fysio, genoptræning, udspænding', 'øvelser'],
    },
    hearing: {
      en: ['Hearing aid', 'hearing, audiologist, ear'],
      da: ['Høreapparat', 'høreprøve, høretest, ørelæge, øredråber, ører'],
    },
    footCare: {
      en: ['Foot care', 'feet, podiatrist, chiropodist, pedicure, podiatry'],
      da: ['Fodpleje', 'fodterapeut, fodterapi, fodbad, fødder'],
    },
    weigh: { en: ['Weighing', 'weigh, weight, scales'], da: ['Vejning', 'vejes, vægt'] },
    temperature: { en: ['Temperature', 'thermometer'], da: ['Temperatur', 'termometer'] },
    plaster: {
      en: ['Plaster', 'bandage, wound, first aid'],
      da: ['Plaster', 'forbinding, sår, sårpleje, førstehjælp'],
    },
    ill: { en: ['Ill', 'sick, fever, unwell'], da: ['Syg', 'feber, sygedag, sygdom'] },
    massage: { en: ['Massage', 'wellness'], da: ['Massage', 'massør, wellness'] },
  },
} satisfies CategoryWords;
