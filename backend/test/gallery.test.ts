import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { uploadFile } from '../../dev/support/uploadFile';
import { assembleCast } from './access/cast';
import { addAlbum, addAlbumItem, addArchiveFile, createPdfBytes, isOnDisk } from './support/files';
import { listen } from './support/listen';
import { useServer } from './support/useServer';

const server = await useServer();
const cast = await assembleCast(server);
const { staff, citizen, relative } = cast;

const listItems = async (person, album) =>
  (await person.call(api.gallery.listItems, { albumId: album.id })).items;

test("a relative's item count and cover exclude hidden items", async () => {
  const album = await addAlbum(cast, { visibility: 'relatives' });
  const sharedItem = await addAlbumItem(cast, album);
  await addAlbumItem(cast, album, { visibility: 'members' });
  const { items } = await relative.call(api.gallery.listAlbums, { serviceId: album.serviceId });
  expect(items[0]).toMatchObject({ id: album.id, itemCount: 1, coverPath: sharedItem.path });
});

test('sharing an album shares the items that inherit its visibility', async () => {
  const album = await addAlbum(cast);
  const inheritingItem = await addAlbumItem(cast, album);
  await addAlbumItem(cast, album, { visibility: 'members' });
  await staff.call(api.gallery.updateAlbum, { ...album, visibility: 'relatives' });
  expect(await listItems(relative, album)).toEqual([inheritingItem]);
});

test('hiding an item announces the change to relatives', async () => {
  const item = await addAlbumItem(cast, await addAlbum(cast, { visibility: 'relatives' }));
  const socket = await listen(server, relative);
  await staff.call(api.gallery.updateItem, { ...item, visibility: 'members' });
  await expect.poll(socket.topics).toContain('gallery');
});

test('items are paged newest first', async () => {
  const album = await addAlbum(cast);
  for (const title of ['A', 'B', 'C']) await addAlbumItem(cast, album, { title });
  const input = { albumId: album.id, limit: 2 };
  const firstPage = await citizen.call(api.gallery.listItems, input);
  const lastPage = await citizen.call(api.gallery.listItems, { ...input, cursor: firstPage.next });
  expect(firstPage.items).toMatchObject([{ title: 'C' }, { title: 'B' }]);
  expect(lastPage).toMatchObject({ items: [{ title: 'A' }], next: null });
});

test('a retried upload and create make one item', async () => {
  const album = await addAlbum(cast);
  const id = randomUUID();
  await addAlbumItem(cast, album, { id, upload: { id } });
  await addAlbumItem(cast, album, { id, upload: { id } });
  expect(await listItems(staff, album)).toHaveLength(1);
});

test('a document cannot be added to an album', async () => {
  const path = await uploadFile(server, staff, { content: createPdfBytes() });
  await expect(addAlbumItem(cast, await addAlbum(cast), { path })).rejects.toThrow('"path":"invalid"');
});

test("a citizen's private photo cannot be added to an album", async () => {
  const { path } = await addArchiveFile(cast, citizen, { upload: { name: 'private.jpg' } });
  await expect(addAlbumItem(cast, await addAlbum(cast), { path })).rejects.toThrow('"path":"noSuchFile"');
});

test('an album edit from a stale version is refused', async () => {
  const album = await addAlbum(cast);
  await staff.call(api.gallery.updateAlbum, { ...album, title: 'Zoo' });
  expect((await staff.attempt(api.gallery.updateAlbum, album)).body.code).toBe('STALE');
});

test('deleting an item removes its file', async () => {
  const { id, path } = await addAlbumItem(cast, await addAlbum(cast));
  await staff.call(api.gallery.removeItem, { id });
  await expect.poll(() => isOnDisk(server, path)).toBe(false);
});

test("deleting an album removes its items' files", async () => {
  const album = await addAlbum(cast);
  const { path } = await addAlbumItem(cast, album);
  await staff.call(api.gallery.removeAlbum, { id: album.id });
  await expect.poll(() => isOnDisk(server, path)).toBe(false);
});

test('an archive file is not reachable as an album item', async () => {
  const { id } = await addArchiveFile(cast, staff);
  expect((await staff.attempt(api.gallery.getItem, { id })).status).toBe(404);
});
