import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { TODAY } from '../support/testServer';
import { STAFF } from './cast';

const about = ({ service, citizen }) => ({ serviceId: service.id, citizenId: citizen.id });
const awayInput = (cast) => ({ id: randomUUID(), ...about(cast), from: TODAY, to: TODAY });
const awayPeriod = (cast) => cast.staff.call(api.away.create, awayInput(cast));
const noteInput = ({ service }) => ({ id: randomUUID(), serviceId: service.id, body: 'Quiet night' });

async function handoverNote(cast) {
  const note = noteInput(cast);
  await cast.staff.call(api.handover.addNote, note);
  return { id: note.id };
}

async function supportNoteInput(cast) {
  const { version } = await cast.staff.call(api.supportNotes.get, about(cast));
  return { ...about(cast), version, body: 'Speak slowly' };
}

export const tables = {
  away_periods: {
    row: async (cast) => ({ id: (await awayPeriod(cast)).id }),
    read: ['citizen', ...STAFF],
    write: STAFF,
  },
  support_notes: {
    async row(cast) {
      await cast.staff.call(api.supportNotes.save, await supportNoteInput(cast));
      return { citizen_id: cast.citizen.id };
    },
    read: STAFF,
    write: STAFF,
  },
  handover_notes: { row: handoverNote, read: STAFF, write: ['staff'] },
  handover_readers: {
    async row(cast) {
      const { id } = await handoverNote(cast);
      await cast.admin.call(api.handover.markNotesRead, { ids: [id] });
      return { note_id: id };
    },
    read: STAFF,
    write: ['admin'],
  },
};

export const endpoints = {
  'away.list': { input: about, allow: STAFF },
  'away.create': { input: awayInput, allow: STAFF },
  'away.update': { input: awayPeriod, allow: STAFF },
  'away.remove': { input: awayPeriod, allow: STAFF },
  'supportNotes.get': { input: about, allow: STAFF },
  'supportNotes.save': { input: supportNoteInput, allow: STAFF },
  'handover.get': { input: about, allow: STAFF },
  'handover.listUnreadNotes': {
    async input(cast) {
      for (const author of [cast.staff, cast.admin]) await author.call(api.handover.addNote, noteInput(cast));
      return {};
    },
    allow: STAFF,
    hides: ({ service }) => [service.id],
  },
  'handover.addNote': { input: noteInput, allow: STAFF },
  // Ids that the caller cannot see are passed over.
  'handover.markNotesRead': {
    input: async (cast) => ({ ids: [(await handoverNote(cast)).id] }),
    allow: [...STAFF, 'staffAndRelative', 'otherStaff'],
  },
  'handover.removeNote': { input: handoverNote, allow: ['staff'] },
};
