import { api } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { addHome } from './support/home';
import { useServer } from './support/useServer';

const server = await useServer();

async function createSupportNote() {
  const home = await addHome(server);
  const key = { serviceId: home.service.id, citizenId: home.citizen.id };
  await home.staff.call(api.supportNotes.save, { ...key, version: 0, body: 'Knock first' });
  return { ...home, key };
}

test("a colleague reads the note with its author's name", async () => {
  const { service, key } = await createSupportNote();
  const colleague = await service.add('staff');
  const note = await colleague.call(api.supportNotes.get, key);
  expect(note).toMatchObject({ body: 'Knock first', updatedByName: 'Mette Holm' });
});

test('a save from an old version is refused', async () => {
  const { staff, key } = await createSupportNote();
  const { body } = await staff.attempt(api.supportNotes.save, { ...key, version: 0, body: 'Walk in' });
  expect(body.code).toBe('STALE');
});

test("the citizen's other service has a separate note", async () => {
  const { citizen } = await createSupportNote();
  const { service, staff } = await addHome(server);
  await service.admit(citizen, 'citizen');
  const note = await staff.call(api.supportNotes.get, { serviceId: service.id, citizenId: citizen.id });
  expect(note.body).toBe('');
});
