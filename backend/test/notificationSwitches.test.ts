import { api, NOTIFICATION_KINDS, NOTIFICATION_SWITCHES } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { notify } from '../src/services/notifications';
import { addHomeWithGroup, sendMessage } from './support/community';
import { addHome } from './support/home';
import { getMyDay } from './support/planQueries';
import { useServer } from './support/useServer';

const server = await useServer();

const ALL_KINDS = Object.keys(NOTIFICATION_KINDS);

const setMuted = (person, muted) => person.call(api.preferences.update, { userId: person.id, muted });

async function listReceivedKinds(person) {
  return (await person.call(api.notifications.list)).items.map(({ kind }) => kind);
}

/** Sends one notification of every kind to a member who has muted `muted`, and returns the kinds received. */
async function sendAllKinds(muted) {
  const { service, staff } = await addHome(server);
  await setMuted(staff, muted);
  for (const kind of ALL_KINDS) {
    await server.system(() => notify([staff.id], { serviceId: service.id, kind, params: {} }));
  }
  return listReceivedKinds(staff);
}

test.for([
  ['changes', ['planChanged', 'activityDeleted', 'bookingCancelled']],
  ['tasks', ['taskAssigned']],
  ['messages', ['message']],
  ['calls', ['missedCall']],
])('the %s switch silences exactly its kinds', async ([switchName, expectedKinds]) => {
  const receivedKinds = await sendAllKinds([switchName]);
  expect(ALL_KINDS.filter((kind) => !receivedKinds.includes(kind))).toEqual(expectedKinds);
});

test('no switch silences notifications about paired devices', async () => {
  expect((await sendAllKinds(NOTIFICATION_SWITCHES)).sort()).toEqual(['devicePaired', 'deviceSignedOut']);
});

test('a chat message notifies only while the messages switch is on', async () => {
  const { staff, citizen, groupId } = await addHomeWithGroup(server);
  await setMuted(citizen, ['messages']);
  await sendMessage(staff, groupId, 'Hello');
  expect(await listReceivedKinds(citizen)).toEqual([]);
  await setMuted(citizen, []);
  await sendMessage(staff, groupId, 'Hello again');
  expect(await listReceivedKinds(citizen)).toEqual(['message']);
});

test('a muted plan change is still shown on My day', async () => {
  const home = await addHome(server);
  await setMuted(home.citizen, ['changes']);
  await home.planAppointment();
  expect(await listReceivedKinds(home.citizen)).toEqual([]);
  expect((await getMyDay(home.citizen)).changes).toMatchObject([{ kind: 'added' }]);
});
