import { addDays, api, mondayOf } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { getSampleId, serviceIds, type DepartmentKey, type PersonKey } from './people';
import type { SeedContext } from './seedContext';

const SUPPORT_NOTES: { service: keyof typeof serviceIds; citizen: PersonKey; body: string }[] = [
  {
    service: 'home',
    citizen: 'jonas',
    body: 'Tell me about a change early, and show it to me in My day.\nGive me one instruction at a time, and wait for my answer.\nWhen I hum and rock, I need ten quiet minutes in my room.',
  },
  {
    service: 'home',
    citizen: 'lone',
    body: 'I do not read. Show me a picture and give me two choices at most.\nKnock and wait before you come in. Ask before you touch my things.',
  },
  {
    service: 'home',
    citizen: 'erik',
    body: 'Mornings are slow for me. Open the curtains, put the radio on low and come back in ten minutes.',
  },
  {
    service: 'home',
    citizen: 'aase',
    body: 'Stand where I can see your face. I look up for yes and close my eyes for no.',
  },
  {
    service: 'workshop',
    citizen: 'malik',
    body: 'I work best next to Nanna. Warn me before anyone starts the lawn mower.',
  },
];

interface SampleHandoverNote {
  service: keyof typeof serviceIds;
  department?: DepartmentKey;
  author: PersonKey;
  readers: PersonKey[];
  dayOffset: number;
  time: string;
  body: string;
}

const HANDOVER_NOTES: SampleHandoverNote[] = [
  {
    service: 'workshop',
    department: 'garden',
    author: 'karen',
    readers: [],
    dayOffset: -1,
    time: '14:50',
    body: 'The greenhouse door sticks. Lift it as you pull.',
  },
  {
    service: 'home',
    department: 'ground',
    author: 'ali',
    readers: ['sofie'],
    dayOffset: -1,
    time: '21:50',
    body: 'Jonas asked about the dentist several times this evening. It helped to look at the pictures together.',
  },
  {
    service: 'home',
    author: 'sofie',
    readers: ['thomas'],
    dayOffset: 0,
    time: '06:50',
    body: 'A quiet night. Erik was awake from 3 to 4, so he may be tired today.',
  },
];

export async function seedStaffNotes({ people, today, runOnce, setPastTime }: SeedContext): Promise<void> {
  await runOnce('support notes', async () => {
    setPastTime(addDays(today, -5), '13:15');
    for (const { service, citizen, body } of SUPPORT_NOTES) {
      const input = { serviceId: serviceIds[service], citizenId: people[citizen].id, version: 0, body };
      await people.hanne.call(api.supportNotes.save, input);
    }
  });

  for (const { service, department, author, readers, dayOffset, time, body } of HANDOVER_NOTES) {
    await runOnce(`handover note by ${author} ${mondayOf(today)}`, async () => {
      if (!setPastTime(addDays(today, dayOffset), time)) return;
      const id = randomUUID();
      const departmentId = department && getSampleId(department);
      await people[author].call(api.handover.addNote, {
        id,
        serviceId: serviceIds[service],
        departmentId,
        body,
      });
      for (const reader of readers) await people[reader].call(api.handover.markNotesRead, { ids: [id] });
    });
  }
}
