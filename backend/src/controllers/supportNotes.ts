import type { api } from '@dagsro/contract';
import { nextVersion } from '../database/rows';
import { now, takeTurn } from '../database/work';
import { SupportNote } from '../models';
import { Refusal } from '../refusal';
import type { Controller } from '../routes/controller';
import { isCitizen } from '../services/people';
import { announce } from '../sockets/announce';

const UNWRITTEN = { body: '', version: 0, updatedAt: null, updatedByName: null };

async function findNote({ serviceId, citizenId }: { serviceId: string; citizenId: string }) {
  if (!(await isCitizen(serviceId, citizenId))) throw new Refusal('NOT_FOUND');
  return (await SupportNote.findOne({ where: { serviceId, citizenId } })) ?? UNWRITTEN;
}

export const supportNotes: Controller<typeof api.supportNotes> = {
  get: findNote,

  async save(input, { caller }) {
    const { serviceId, citizenId } = input;
    await takeTurn(`support note of ${citizenId}`);
    const version = nextVersion(await findNote(input), input.version);
    const [note] = await SupportNote.upsert({
      ...input,
      version,
      updatedAt: now(),
      updatedByName: caller.displayName,
    });
    announce('supportNotes', [citizenId], { serviceId, roles: ['staff'] });
    return note;
  },
};
