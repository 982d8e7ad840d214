import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { Shift } from '../../src/models';
import { spanOf } from '../../src/services/localTime';
import { TODAY } from './testServer';

/** A service with a staff member and a citizen, and short ways for her to plan his day. */
export async function addHome(server, options) {
  const service = await server.addService(options);
  const staff = await service.add('staff', { name: 'Mette Holm' });
  const citizen = await service.add('citizen', { name: 'Jonas Lind' });
  const base = () => ({ id: randomUUID(), serviceId: service.id, date: TODAY });

  const appointmentInput = (input) => ({
    ...base(),
    ownerUserId: citizen.id,
    title: 'Dentist',
    startTime: '10:00',
    endTime: '11:00',
    ...input,
  });
  const taskInput = (input) => ({ ...base(), title: 'Order groceries', ...input });
  return {
    service,
    staff,
    citizen,
    appointmentInput,
    taskInput,
    planAppointment: (input) => staff.call(api.appointments.create, appointmentInput(input)),
    planTask: (input) => staff.call(api.tasks.create, taskInput(input)),

    /** Edits as a form does: everything that the item has, with these changes. */
    editAppointment: async (id, changes) =>
      staff.attempt(api.appointments.update, {
        ...(await staff.call(api.appointments.get, { id })),
        ...changes,
      }),
    editTask: async (id, changes) =>
      staff.attempt(api.tasks.update, { ...(await staff.call(api.tasks.get, { id })), ...changes }),

    addShift: (person, date, startTime, endTime, departmentId = null) =>
      server.system(() =>
        Shift.create({
          serviceId: service.id,
          staffUserId: person.id,
          departmentId,
          ...spanOf({ date, startTime, endTime }, service.timeZone),
        }),
      ),
  };
}

export const stepsCalled = (...titles) => titles.map((title) => ({ id: randomUUID(), title }));
export const titlesOf = (items) => items.map(({ title }) => title);
