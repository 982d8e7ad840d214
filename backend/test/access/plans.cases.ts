import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { stepsCalled } from '../support/home';
import { TODAY } from '../support/testServer';
import { MEMBERS, STAFF } from './cast';

const OWNER_AND_STAFF = ['citizen', ...STAFF];
const idOf = async (made) => ({ id: (await made).id });
const appointment = (cast) => idOf(cast.planAppointment());
const houseTask = (cast) => idOf(cast.planTask());
const planOwnTask = (cast) => cast.planTask({ assigneeUserId: cast.citizen.id, steps: stepsCalled('Wash') });
const ownTask = (cast) => idOf(planOwnTask(cast));

/** Plans something for the citizen, and then asks with this input. */
const afterPlanning = (input) => async (cast) => {
  await cast.planAppointment();
  await cast.planTask({ date: '2027-02-01', repeat: { freq: 'daily', until: TODAY } });
  return input?.(cast) ?? {};
};
const planned = () => ['Dentist', 'Order groceries'];

export const tables = {
  appointments: { row: appointment, read: OWNER_AND_STAFF, write: STAFF },
  appointment_staff_notes: {
    row: async (cast) => ({
      appointment_id: (await cast.planAppointment({ staffNote: 'Afraid of needles' })).id,
    }),
    read: STAFF,
    write: STAFF,
  },
  series: {
    row: async (cast) => ({ id: (await cast.planAppointment({ repeat: { freq: 'weekly' } })).seriesId }),
    read: STAFF,
    write: STAFF,
  },
  tasks: { row: ownTask, read: OWNER_AND_STAFF, write: OWNER_AND_STAFF },
  task_events: {
    async row(cast) {
      const { id } = await cast.citizen.call(api.tasks.setStatus, {
        ...(await ownTask(cast)),
        status: 'done',
      });
      return { task_id: id, kind: 'done' };
    },
    read: STAFF,
    write: ['citizen'],
  },
  plan_changes: {
    row: async (cast) => ({ key: (await appointment(cast)).id }),
    read: OWNER_AND_STAFF,
    write: OWNER_AND_STAFF,
  },
};

export const endpoints = {
  'appointments.list': {
    input: ({ citizen }) => ({ ownerUserId: citizen.id, from: TODAY, to: TODAY }),
    allow: OWNER_AND_STAFF,
  },
  'appointments.get': { input: appointment, allow: OWNER_AND_STAFF },
  'appointments.create': { input: (cast) => cast.appointmentInput(), allow: STAFF },
  'appointments.update': { input: (cast) => cast.planAppointment(), allow: STAFF },
  'appointments.setCancelled': {
    input: async (cast) => ({ ...(await appointment(cast)), cancelled: true }),
    allow: STAFF,
  },
  'appointments.remove': { input: appointment, allow: STAFF },
  'appointments.findClashes': {
    input: (cast) => cast.appointmentInput({ userIds: [cast.citizen.id] }),
    allow: STAFF,
  },

  'tasks.listMissed': { input: afterPlanning(), allow: STAFF, hides: planned },
  'tasks.get': { input: ownTask, allow: OWNER_AND_STAFF },
  'tasks.create': { input: (cast) => cast.taskInput(), allow: STAFF },
  'tasks.update': { input: async (cast) => ({ ...(await planOwnTask(cast)), version: 1 }), allow: STAFF },
  'tasks.remove': { input: ownTask, allow: STAFF },
  'tasks.setStatus': {
    input: async (cast) => ({ ...(await ownTask(cast)), status: 'done' }),
    allow: OWNER_AND_STAFF,
  },
  'tasks.setStep': {
    async input(cast) {
      const { id, steps } = await planOwnTask(cast);
      return { id, stepId: steps[0].id, done: true };
    },
    allow: OWNER_AND_STAFF,
  },
  'tasks.take': { input: async (cast) => ({ ids: [(await houseTask(cast)).id] }), allow: STAFF },
  'tasks.assign': {
    input: async (cast) => ({ ids: [(await houseTask(cast)).id], assigneeUserId: cast.staff.id }),
    allow: STAFF,
  },

  'myDay.day': { input: afterPlanning(({ citizen }) => ({ userId: citizen.id })), allow: OWNER_AND_STAFF },
  'myDay.week': { input: ({ citizen }) => ({ userId: citizen.id, from: TODAY }), allow: OWNER_AND_STAFF },
  'myDay.copy': {
    input: afterPlanning(({ service, citizen, otherCitizen }) => ({
      id: randomUUID(),
      serviceId: service.id,
      fromUserId: citizen.id,
      fromDate: TODAY,
      toUserIds: [otherCitizen.id],
      toDates: [TODAY],
    })),
    allow: STAFF,
  },
  'overview.get': { input: afterPlanning(), allow: STAFF, hides: planned },
  'overview.listAppointments': { input: afterPlanning(), allow: STAFF, hides: planned },
  'planChanges.listUnseen': { input: afterPlanning(), allow: STAFF, hides: planned },
  // Ids that the caller cannot see are passed over; the table's case shows that they stay untouched.
  'planChanges.markSeen': {
    input: () => ({ ids: [randomUUID()] }),
    allow: [...MEMBERS, 'staffAndRelative', 'otherStaff'],
  },
};
