import { buildEntries } from '../../src/screens/overview/model/entries';

export const TODAY = '2027-02-10';
export const USER_ID = 'mette';

/** The instant of `time` in Copenhagen in winter. */
export const toInstant = (time, date = TODAY) => new Date(`${date}T${time}+01:00`).toISOString();

export const CLOCK = { now: Date.parse(toInstant('10:00')), getTimeZone: () => 'Europe/Copenhagen' };

export const createTask = (id, fields) => ({
  id,
  title: id,
  serviceId: 'home',
  departmentId: 'ground',
  assigneeUserId: null,
  citizenId: null,
  seriesId: null,
  date: TODAY,
  dueAt: null,
  missedAt: null,
  status: 'open',
  ...fields,
});

export const createOwnTask = (id, fields) =>
  createTask(id, { citizenId: 'soren', assigneeUserId: 'soren', departmentId: null, ...fields });

export const createAppointment = (id, fields) => ({
  id,
  title: id,
  serviceId: 'home',
  ownerUserId: 'soren',
  companionUserId: null,
  startsAt: toInstant('13:30'),
  ...fields,
});

export function createOverview(fields) {
  const overview = {
    date: TODAY,
    services: [
      { id: 'workshop', name: 'Harbour Workshop', departments: [{ id: 'kitchen', name: 'Kitchen' }] },
      {
        id: 'home',
        name: 'Birch House',
        departments: [
          { id: 'ground', name: 'Ground floor' },
          { id: 'first', name: 'First floor' },
        ],
      },
    ],
    people: [
      { id: 'aase', displayName: 'Åse Friis' },
      { id: 'soren', displayName: 'Søren Vang' },
      { id: USER_ID, displayName: 'Mette Holm' },
    ],
    tasks: [],
    appointments: [],
    missed: [],
    shifts: [],
    ...fields,
  };
  return { overview, entries: buildEntries(overview, CLOCK) };
}

export const getIds = (items) => items.map(({ id }) => id);
