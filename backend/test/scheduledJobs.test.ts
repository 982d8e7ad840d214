import { addDays } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { forgetExpired, topUpServices } from '../src/jobs';
import { Appointment } from '../src/models';
import { listNotificationKinds } from './support/dayTools';
import { addHome } from './support/home';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const advanceDays = (dayCount) => server.clock.set(`${addDays(TODAY, dayCount)}T07:00:00Z`);

test('the top-up job stores occurrences 35 days ahead', async () => {
  const { planAppointment } = await addHome(server);
  const { seriesId } = await planAppointment({ repeat: { freq: 'daily' } });
  advanceDays(10);
  await server.system(() => topUpServices.run());
  const getLastDate = () => server.system(() => Appointment.max('date', { where: { seriesId } }));
  await expect.poll(getLastDate).toBe(addDays(TODAY, 45));
});

test.for([
  [89, 1],
  [91, 0],
])('after %i days the clean-up job leaves %i notification', async ([dayCount, expectedCount]) => {
  const { citizen, planAppointment } = await addHome(server);
  await planAppointment();
  advanceDays(dayCount);
  await server.system(() => forgetExpired.run());
  expect(await listNotificationKinds(await server.signIn(citizen.id))).toHaveLength(expectedCount);
});
