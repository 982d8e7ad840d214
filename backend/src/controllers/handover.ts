import { addDays, type api } from '@dagsro/contract';
import { Op } from 'sequelize';
import { HandoverNote, HandoverReader } from '../models';
import type { Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { idsOf } from '../services/days/scope';
import { readHandover } from '../services/handover';
import { findUnreadNotes } from '../services/handoverNotes';
import { todayIn } from '../services/localTime';
import { distinctIds, requireDepartment } from '../services/people';
import { fillForReading } from '../services/plans/fill';
import { announce } from '../sockets/announce';

function announceNotes(notes: HandoverNote[]): void {
  for (const serviceId of distinctIds(notes.map((note) => note.serviceId))) {
    const ids = notes.filter((note) => note.serviceId === serviceId).map(({ id }) => id);
    announce('handover', ids, { serviceId, roles: ['staff'] });
  }
}

export const handover: Controller<typeof api.handover> = {
  async get({ serviceId, departmentId }, access) {
    const standing = access.to(serviceId);
    const today = todayIn(standing.timeZone);
    await requireDepartment(serviceId, departmentId);
    await fillForReading([standing], today, addDays(today, 1));
    return readHandover(standing, departmentId);
  },

  async listUnreadNotes(_input, { standings, caller }) {
    return { items: await findUnreadNotes(idsOf(standings), caller.userId) };
  },

  async addNote(input, { caller }) {
    await requireDepartment(input.serviceId, input.departmentId);
    const author = { authorId: caller.userId, authorName: caller.displayName };
    announceNotes([
      await createFromInput(HandoverNote, input, () => HandoverNote.create({ ...input, ...author })),
    ]);
  },

  async markNotesRead({ ids }, access) {
    const { userId, displayName: name } = access.caller;
    const notes = await HandoverNote.findAll({ where: { id: ids, authorId: { [Op.ne]: userId } } });
    const readings = notes.map(({ id, serviceId }) => ({
      noteId: id,
      serviceId: access.to(serviceId).serviceId,
      userId,
      name,
    }));
    await HandoverReader.bulkCreate(readings, { ignoreDuplicates: true });
    announceNotes(notes);
  },

  async removeNote({ id }, access) {
    const [note] = await access.lock(HandoverNote, id);
    await note.destroy();
    announceNotes([note]);
  },
};
