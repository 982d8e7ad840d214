import { api } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { addHome } from './support/home';
import { listen } from './support/listen';
import { useServer } from './support/useServer';

const server = await useServer();

test('concurrent changes by a citizen and their staff are both stored', async () => {
  const { staff, citizen } = await addHome(server);
  await Promise.all([
    citizen.call(api.preferences.update, { userId: citizen.id, textSize: 'large' }),
    staff.call(api.preferences.update, { userId: citizen.id, dayLayout: 'oneAtATime' }),
  ]);
  const { preferences } = await citizen.call(api.auth.me);
  expect(preferences).toMatchObject({ textSize: 'large', dayLayout: 'oneAtATime' });
});

test("a citizen's change reaches their staff as an event", async () => {
  const { service, staff, citizen } = await addHome(server);
  const listener = await listen(server, staff);
  await citizen.call(api.preferences.update, { userId: citizen.id, dayLayout: 'oneAtATime' });
  await expect
    .poll(() => listener.heard('changed'))
    .toEqual([{ topic: 'preferences', serviceId: service.id, ids: [citizen.id] }]);
});
