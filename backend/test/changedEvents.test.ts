import { api } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { addHome } from './support/home';
import { listen } from './support/listen';
import { useServer } from './support/useServer';

const server = await useServer();

test('a socket without a token is refused', async () => {
  await expect(listen(server, {})).rejects.toThrow('SIGNED_OUT');
});

test("a citizen's tick reaches staff as an event with ids only", async () => {
  const { service, staff, citizen, planTask } = await addHome(server);
  const { id } = await planTask({ assigneeUserId: citizen.id });
  const listener = await listen(server, staff);
  await citizen.call(api.tasks.setStatus, { id, status: 'done' });
  await expect
    .poll(() => listener.heard('changed'))
    .toContainEqual({ topic: 'tasks', serviceId: service.id, ids: [id], userIds: [citizen.id] });
});

test.for(['citizen', 'relative'])("a %s gets no event about another person's task", async (role) => {
  const { service, citizen, planTask } = await addHome(server);
  const person = await service.add(role, { citizens: role === 'relative' ? [citizen] : [] });
  const listener = await listen(server, person);
  await planTask({ assigneeUserId: citizen.id });

  // Events arrive in order, so this later event marks the end of the ones under test.
  await person.call(api.preferences.update, { userId: person.id, textSize: 'large' });
  await expect.poll(listener.topics).toEqual(['preferences']);
});
