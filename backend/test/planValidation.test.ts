import { addDays, api } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { addHome, stepsCalled } from './support/home';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

test.for([
  ['date', 'noSuchDate', { date: '2027-02-30' }],
  ['date', 'tooFarAhead:3', { date: '2030-02-11' }],
  ['startTime', 'noSuchTime', { startTime: '25:00' }],
  ['title', 'tooLong:120', { title: 'a'.repeat(121) }],
  ['note', 'tooLong:2000', { note: 'a'.repeat(2001) }],
  ['repeat.until', 'beforeStart', { repeat: { freq: 'daily', until: addDays(TODAY, -1) } }],
  ['repeat.until', 'neverOccurs', { repeat: { freq: 'weekly', weekdays: ['MO'], until: TODAY } }],
  ['repeat.weekdays', 'tooFew:1', { repeat: { freq: 'weekly', weekdays: [] } }],
])('an appointment is refused at %s with %s', async ([field, expectedProblem, overrides]) => {
  const { staff, appointmentInput } = await addHome(server);
  const response = await staff.attempt(api.appointments.create, appointmentInput(overrides));
  expect(response).toMatchObject({ status: 422, body: { fields: { [field]: expectedProblem } } });
});

test('a task with 31 steps is refused', async () => {
  const { staff, taskInput } = await addHome(server);
  const steps = stepsCalled(...Array(31).fill('Step'));
  const { body } = await staff.attempt(api.tasks.create, taskInput({ steps }));
  expect(body.fields).toEqual({ steps: 'tooMany:30' });
});

test('a date range of 367 days is refused', async () => {
  const { staff, citizen } = await addHome(server);
  const input = { ownerUserId: citizen.id, from: TODAY, to: addDays(TODAY, 366) };
  const { body } = await staff.attempt(api.appointments.list, input);
  expect(body.fields).toEqual({ to: 'rangeTooLong:366' });
});
