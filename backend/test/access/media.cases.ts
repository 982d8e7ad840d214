import { randomUUID } from 'node:crypto';
import { uploadFile } from '../../../dev/support/uploadFile';
import { addAlbum, addAlbumItem, addArchiveFile } from '../support/files';
import { FAMILY, MEMBERS, STAFF, WHOLE_SERVICE } from './cast';

const addSharedAlbum = (cast) => addAlbum(cast, { visibility: 'relatives' });
const addSharedItem = async (cast) => addAlbumItem(cast, await addSharedAlbum(cast));
const addFamilyFile = (cast) => addArchiveFile(cast, cast.citizen, { visibility: 'relatives' });
const uploadAs = ({ server, staff }, person) => uploadFile(server, person.token ? person : staff);

async function addMembersOnlyItem(cast) {
  const album = await addSharedAlbum(cast);
  const { id } = await addAlbumItem(cast, album, { visibility: 'members' });
  return { id, albumId: album.id };
}

const pickId = (addRow) => async (cast) => ({ id: (await addRow(cast)).id });
const createListCase = (addRow, allow) => ({
  input: async (cast) => ({ serviceId: cast.service.id, id: (await addRow(cast)).id }),
  hides: (_cast, { id }) => [id],
  allow,
});

const FILE_WRITERS = ['citizen', ...STAFF];
const FILE_READERS = [...FILE_WRITERS, ...FAMILY];

export const tables = {
  albums: { row: pickId(addAlbum), read: MEMBERS, write: STAFF },
  media_items: { row: pickId(addFamilyFile), read: FILE_READERS, write: FILE_WRITERS },
};

export const endpoints = {
  'gallery.listAlbums': createListCase(addAlbum, MEMBERS),
  'gallery.getAlbum': { input: pickId(addSharedAlbum), allow: WHOLE_SERVICE },
  'gallery.createAlbum': {
    input: ({ service }) => ({ id: randomUUID(), serviceId: service.id, title: 'Zoo' }),
    allow: STAFF,
  },
  'gallery.updateAlbum': { input: addSharedAlbum, allow: STAFF },
  'gallery.removeAlbum': { input: pickId(addSharedAlbum), allow: STAFF },
  'gallery.listItems': { input: addMembersOnlyItem, hides: (_cast, { id }) => [id], allow: MEMBERS },
  'gallery.getItem': { input: addMembersOnlyItem, allow: MEMBERS },
  'gallery.createItem': {
    input: async (cast, person) => ({
      id: randomUUID(),
      albumId: (await addSharedAlbum(cast)).id,
      path: await uploadAs(cast, person),
    }),
    allow: STAFF,
  },
  'gallery.updateItem': { input: addSharedItem, allow: STAFF },
  'gallery.removeItem': { input: pickId(addSharedItem), allow: STAFF },

  'archive.list': createListCase(addFamilyFile, FILE_READERS),
  'archive.get': { input: pickId(addFamilyFile), allow: FILE_READERS },
  'archive.create': {
    input: async (cast, person) => ({
      id: randomUUID(),
      serviceId: cast.service.id,
      ownerUserId: cast.citizen.id,
      path: await uploadAs(cast, person),
    }),
    allow: FILE_WRITERS,
  },
  'archive.update': { input: addFamilyFile, allow: FILE_WRITERS },
  'archive.remove': { input: pickId(addFamilyFile), allow: FILE_WRITERS },
};
