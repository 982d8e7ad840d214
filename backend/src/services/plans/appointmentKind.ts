import type { AppointmentFields } from '@dagsro/contract';
import type { Place } from '../../caller';
import { now } from '../../database/work';
import { Appointment, AppointmentStaffNote } from '../../models';
import { buildItemState } from '../itemState';
import { spanOf } from '../localTime';
import type { PlanKind } from './kind';

export type OwnedAppointmentFields = AppointmentFields & { ownerUserId: string };

function columns({ serviceId, timeZone }: Place, { staffNote, ...fields }: OwnedAppointmentFields) {
  return { serviceId, ...fields, ...spanOf(fields, timeZone) };
}

export async function staffNoteOf(appointment: Appointment): Promise<string | null> {
  return (await AppointmentStaffNote.findByPk(appointment.id))?.body ?? null;
}

async function saveStaffNote(
  { id: appointmentId, serviceId }: Appointment,
  body: string | null,
): Promise<void> {
  if (body) await AppointmentStaffNote.upsert({ appointmentId, serviceId, body });
  else await AppointmentStaffNote.destroy({ where: { appointmentId } });
}

export const appointmentKind: PlanKind<OwnedAppointmentFields, Appointment> = {
  itemType: 'appointment',
  clockFields: ['startTime', 'endTime'],

  find: (search) => Appointment.findAll(search),

  async fieldsOf(row) {
    const { ownerUserId, title, date, startTime, endTime, picture, place, note, companionUserId } = row;
    const staffNote = await staffNoteOf(row);
    return { ownerUserId, title, date, startTime, endTime, picture, place, note, companionUserId, staffNote };
  },

  async insert(place, occurrences) {
    const rows = await Appointment.bulkCreate(
      occurrences.map(({ id, seriesId, plannedDate, fields }) => ({
        id,
        seriesId,
        plannedDate,
        ...columns(place, fields),
      })),
    );
    await AppointmentStaffNote.bulkCreate(
      rows.flatMap(({ id, serviceId }, index) => {
        const body = occurrences[index]?.fields.staffNote;
        return body ? { appointmentId: id, serviceId, body } : [];
      }),
    );
    return rows;
  },

  async rewrite(place, row, fields, changed) {
    await row.set(columns(place, fields)).save();
    if (changed.includes('staffNote')) await saveStaffNote(row, fields.staffNote);
  },

  // Deleting is for mistakes, such as the wrong citizen, so what was written goes too.
  async discard(row) {
    await row.set({ title: '', picture: 'appointment', place: null, note: null, cancelReason: null }).save();
    await saveStaffNote(row, null);
  },

  isSettled: (_place, row) => row.endsAt <= now(),
  isException: (row) => row.cancelled || row.ownFields.length > 0,
  peopleOf: (row) => [row.ownerUserId, row.companionUserId],

  stateOf(row, people) {
    const { companionUserId, cancelled, cancelReason } = row;
    const companion = people.find(({ id }) => id === companionUserId);
    return {
      ...buildItemState(row),
      companion: companion ? { id: companion.id, displayName: companion.displayName } : null,
      cancelled,
      cancelReason,
    };
  },
};
