import { api, ROLES } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { Membership } from '../src/models';
import { announce } from '../src/sockets/announce';
import { assembleCast, FAMILY, MEMBERS, SIGNED_IN, STAFF, WHOLE_SERVICE } from './access/cast';
import { addAlbum, addAlbumItem, addArchiveFile, findSignedUrls } from './support/files';
import { listen } from './support/listen';
import { useServer } from './support/useServer';

const server = await useServer();
const cast = await assembleCast(server);

async function filterPeople(predicate) {
  const results = await Promise.all(SIGNED_IN.map((name, index) => predicate(cast[name], index)));
  return SIGNED_IN.filter((_name, index) => results[index]);
}

/** Creates a row with `addRow`, and returns who can learn of it through each channel. */
async function findReadersByChannel(getEndpoint, addRow) {
  const sockets = await Promise.all(SIGNED_IN.map((name) => listen(server, cast[name])));
  const { id, path } = await addRow();
  // A socket's events arrive in order, so this sentinel event arrives after any about the row.
  await server.system(async () => {
    for (const service of [cast.service, cast.otherService])
      announce('meals', [], { serviceId: service.id, roles: ROLES });
  });
  await expect.poll(() => sockets.every((socket) => socket.topics().includes('meals'))).toBe(true);

  const sql = 'SELECT FROM media_items WHERE id = $id';
  return {
    api: await filterPeople(async (person) => (await person.attempt(getEndpoint, { id })).status === 200),
    table: await filterPeople(async (person) => (await server.queryAs(person, sql, { id })).length > 0),
    signedUrl: await filterPeople((person) => findSignedUrls(person, path)),
    socket: await filterPeople((_person, index) =>
      sockets[index].heard('changed').some(({ ids }) => ids.includes(id)),
    ),
  };
}

const inEveryChannel = (readers) => ({ api: readers, table: readers, signedUrl: readers, socket: readers });

describe('gallery', () => {
  test.for([
    [undefined, undefined, MEMBERS],
    ['members', 'relatives', MEMBERS],
    ['relatives', 'members', MEMBERS],
    ['relatives', undefined, WHOLE_SERVICE],
    ['relatives', 'relatives', WHOLE_SERVICE],
  ])(
    'the stricter of album visibility %s and item visibility %s applies',
    async ([albumVisibility, visibility, expected]) => {
      const album = await addAlbum(cast, { visibility: albumVisibility });
      const readers = await findReadersByChannel(api.gallery.getItem, () =>
        addAlbumItem(cast, album, { visibility }),
      );
      expect(readers).toEqual(inEveryChannel(expected));
    },
  );
});

describe('archive', () => {
  test.for([
    ['citizen', 'citizen', undefined, ['citizen']],
    ['staff', 'citizen', undefined, ['citizen', 'staff']],
    ['citizen', 'citizen', 'members', ['citizen', ...STAFF]],
    ['citizen', 'citizen', 'relatives', ['citizen', ...STAFF, ...FAMILY]],
    ['staff', 'otherCitizen', 'relatives', ['otherCitizen', ...STAFF, 'otherRelative']],
    ['staff', 'staff', 'relatives', STAFF],
    ['staff', null, undefined, MEMBERS],
    ['staff', null, 'relatives', WHOLE_SERVICE],
  ])(
    'readers of a file with uploader %s, owner %s and visibility %s',
    async ([uploader, owner, visibility, expected]) => {
      const fields = { ownerUserId: owner && cast[owner].id, visibility };
      const readers = await findReadersByChannel(api.archive.get, () =>
        addArchiveFile(cast, cast[uploader], fields),
      );
      expect(readers).toEqual(inEveryChannel(expected));
    },
  );

  test('a relative of two citizens loses the files of the one who leaves', async () => {
    const leaver = await cast.service.add('citizen');
    const relative = await cast.service.add('relative', { citizens: [leaver, cast.citizen] });
    const { id } = await addArchiveFile(cast, leaver, { visibility: 'relatives' });
    await server.system(() => Membership.update({ endsAt: new Date(0) }, { where: { userId: leaver.id } }));
    expect((await relative.attempt(api.archive.get, { id })).status).toBe(404);
  });

  test("a relative's signed URL stops working when the file is unshared", async () => {
    const file = await addArchiveFile(cast, cast.citizen, { visibility: 'relatives' });
    const { url } = await findSignedUrls(cast.relative, file.path);
    await cast.citizen.call(api.archive.update, { ...file, visibility: 'private' });
    expect((await fetch(server.url + url)).status).toBe(404);
  });
});
