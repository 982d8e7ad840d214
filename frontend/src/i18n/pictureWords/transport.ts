import type { CategoryWords } from './types';

export const transport = {
  name: { en: 'Transport', da: 'Transport' },
  pictures: {
    bus: { en: ['Bus', 'school bus'], da: ['Bus', 'bustur, skolebus, bybus, rutebil, busstop'] },
    minibus: {
      en: ['Minibus', 'van', 'transport'],
      da: ['Minibus', 'flextrafik, flextur, handicapbus, liftbus', 'kørsel, transport'],
    },
    taxi: { en: ['Taxi', 'cab'], da: ['Taxa', 'taxi'] },
    car: { en: ['Car', 'drive'], da: ['Bil', 'køretur, biltur'] },
    train: { en: ['Train', 'railway, metro, tram'], da: ['Tog', 'togtur, metro, letbane, banegård'] },
    boat: { en: ['Boat', 'ferry, sail, ship'], da: ['Båd', 'færge, sejl, sejltur, bådtur, skib'] },
    plane: { en: ['Plane', 'flight, airport'], da: ['Fly', 'flyve, lufthavn, flyrejse'] },
    wheelchair: { en: ['Wheelchair', 'wheel chair'], da: ['Kørestol', 'rullestol'] },
  },
} satisfies CategoryWords;
