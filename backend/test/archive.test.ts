import { api } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { assembleCast } from './access/cast';
import { addAlbum, addAlbumItem, addArchiveFile, createPdfBytes, isOnDisk } from './support/files';
import { useServer } from './support/useServer';

const server = await useServer();
const cast = await assembleCast(server);
const { service, staff, citizen, otherCitizen } = cast;

const listFiles = async (person, filter) =>
  (await person.call(api.archive.list, { serviceId: service.id, ...filter })).items;

test('Blåbærgrød.pdf is listed under that name', async () => {
  // iOS returns decomposed file names.
  await addArchiveFile(cast, citizen, {
    upload: { content: createPdfBytes(), name: 'Blåbærgrød.pdf'.normalize('NFD') },
  });
  const [file] = await listFiles(citizen);
  expect(file).toMatchObject({ title: 'Blåbærgrød.pdf', kind: 'document', ownerName: citizen.name });
});

test('a long file name is truncated to the title limit', async () => {
  const { title } = await addArchiveFile(cast, citizen, { upload: { name: `${'a'.repeat(200)}.jpg` } });
  expect(title).toBe('a'.repeat(120));
});

test('the list can be filtered by owner', async () => {
  const file = await addArchiveFile(cast, staff, { ownerUserId: otherCitizen.id });
  await addArchiveFile(cast, staff);
  expect(await listFiles(staff, { ownerUserId: otherCitizen.id })).toEqual([file]);
});

test('the list excludes album items', async () => {
  const item = await addAlbumItem(cast, await addAlbum(cast));
  expect((await listFiles(staff)).map(({ id }) => id)).not.toContain(item.id);
});

test('a citizen cannot share a file with the whole service', async () => {
  await expect(addArchiveFile(cast, citizen, { ownerUserId: null })).rejects.toThrow('FORBIDDEN');
});

test("a citizen cannot delete the whole service's file", async () => {
  const { id } = await addArchiveFile(cast, staff, { ownerUserId: null });
  expect((await citizen.attempt(api.archive.remove, { id })).status).toBe(403);
});

test("staff cannot add a file to a colleague's archive", async () => {
  await expect(addArchiveFile(cast, staff, { ownerUserId: cast.admin.id })).rejects.toThrow('notCitizen');
});

test("the whole service's file cannot be private", async () => {
  const fields = { ownerUserId: null, visibility: 'private' };
  await expect(addArchiveFile(cast, staff, fields)).rejects.toThrow('"visibility":"invalid"');
});

test('only the owner or uploader can make a file private', async () => {
  const file = await addArchiveFile(cast, citizen, { visibility: 'members' });
  expect((await staff.attempt(api.archive.update, { ...file, visibility: 'private' })).status).toBe(403);
});

test("a citizen cannot attach another citizen's file", async () => {
  const { path } = await addArchiveFile(cast, citizen, { visibility: 'members' });
  await expect(addArchiveFile(cast, otherCitizen, { path, title: 'Copy' })).rejects.toThrow('noSuchFile');
});

test('deleting an archive file removes it from disk', async () => {
  const { id, path } = await addArchiveFile(cast, citizen);
  await citizen.call(api.archive.remove, { id });
  await expect.poll(() => isOnDisk(server, path)).toBe(false);
});
