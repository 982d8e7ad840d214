import { DAY_MS } from '@dagsro/contract';
import { Op, type WhereOptions } from 'sequelize';
import { now, work } from '../database/work';
import { HandoverNote, HandoverReader } from '../models';

const UNREAD_NOTE_DAYS = 7;

export async function findNotes(where: WhereOptions<HandoverNote>, since: Date) {
  const oldest = new Date(Math.min(since.getTime(), now().getTime() - UNREAD_NOTE_DAYS * DAY_MS));
  const notes = await HandoverNote.findAll({
    where: { ...where, createdAt: { [Op.gte]: oldest } },
    order: [['createdAt', 'DESC']],
    raw: true,
  });
  const readers = await HandoverReader.findAll({
    where: { noteId: notes.map(({ id }) => id) },
    order: ['readAt'],
    raw: true,
  });
  const userId = work().caller?.userId;
  return notes
    .map((note) => ({ ...note, readers: readers.filter(({ noteId }) => noteId === note.id) }))
    .filter((note) => {
      const knownAt =
        note.authorId === userId
          ? note.createdAt
          : note.readers.find((reader) => reader.userId === userId)?.readAt;
      return !knownAt || knownAt >= since;
    });
}

export async function findUnreadNotes(serviceIds: string[], userId: string) {
  const notes = await HandoverNote.findAll({
    attributes: ['id', 'serviceId', 'departmentId'],
    where: {
      serviceId: serviceIds,
      authorId: { [Op.ne]: userId },
      createdAt: { [Op.gte]: new Date(now().getTime() - UNREAD_NOTE_DAYS * DAY_MS) },
    },
    raw: true,
  });
  const readers = await HandoverReader.findAll({
    where: { userId, noteId: notes.map(({ id }) => id) },
    raw: true,
  });
  const readNoteIds = new Set<string>(readers.map(({ noteId }) => noteId));
  return notes.filter(({ id }) => !readNoteIds.has(id));
}
