import { addDays, api } from '@dagsro/contract';
import { TODAY } from './testServer';

export const TOMORROW = addDays(TODAY, 1);

export const getMyDay = (person, input) => person.call(api.myDay.day, input);

export const getOverview = (staff, input) => staff.call(api.overview.get, input);

export async function listAppointments({ staff, citizen }, from = TODAY, to = addDays(from, 200)) {
  const { items } = await staff.call(api.appointments.list, { ownerUserId: citizen.id, from, to });
  return items;
}

export async function listHistoryKinds(staff, taskId) {
  const { history } = await staff.call(api.tasks.get, { id: taskId });
  return history.map(({ kind }) => kind);
}
