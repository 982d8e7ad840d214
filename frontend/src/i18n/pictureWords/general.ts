import type { CategoryWords } from './types';

export const general = {
  name: { en: 'Other', da: 'Andet' },
  pictures: {
    appointment: { en: ['Appointment', 'calendar', 'appointment'], da: ['Aftale', 'kalender', 'aftale'] },
    task: { en: ['Task', 'checklist', 'task'], da: ['Opgave', 'tjekliste, huskeliste', 'opgave'] },
    activity: { en: ['Activity', '', 'activity'], da: ['Aktivitet', '', 'aktivitet'] },
    booking: { en: ['Booking', 'keys, lock', 'booking, key'], da: ['Booking', 'nøgle, lås', 'booking'] },
    wait: { en: ['Wait', 'hourglass', 'wait'], da: ['Vente', 'ventetid, timeglas', 'vente, vent'] },
  },
} satisfies CategoryWords;
