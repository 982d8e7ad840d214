import type { api } from '@dagsro/contract';
import { createOnce, nextVersion } from '../database/rows';
import { Album, AlbumItem } from '../models';
import { found } from '../refusal';
import { ownTransactions, type Controller } from '../routes/controller';
import { loadAlbum, loadAlbumPage, loadItemPage } from '../services/albumReads';
import { createFromInput } from '../services/createFromInput';
import { getReaderRoles } from '../services/visibility';
import { announce } from '../sockets/announce';

function announceAlbum({ id, serviceId, visibility }: Album, previousVisibility = visibility): void {
  announce('gallery', [id], { serviceId, roles: getReaderRoles(visibility, previousVisibility) });
}

async function announceItem(
  { id, serviceId, albumId, visibility }: AlbumItem,
  previousVisibility = visibility,
) {
  const album = found(await Album.findByPk(albumId));
  const isMembersOnly = visibility === 'members' && previousVisibility === 'members';
  announce('gallery', [id], {
    serviceId,
    roles: getReaderRoles(isMembersOnly ? 'members' : album.visibility),
  });
}

export const gallery: Controller<typeof api.gallery> = {
  listAlbums: ownTransactions(({ serviceId, ...paging }) => loadAlbumPage(serviceId, paging)),

  getAlbum: ownTransactions(async ({ id }, access) => {
    const album = await loadAlbum(id);
    access.to(album.serviceId);
    return album;
  }),

  async createAlbum(input) {
    announceAlbum(await createFromInput(Album, input, () => Album.create(input)));
    return loadAlbum(input.id);
  },

  async updateAlbum({ id, version, ...fields }, access) {
    const [album] = await access.lock(Album, id);
    const previousVisibility = album.visibility;
    await album.update({ ...fields, version: nextVersion(album, version) });
    announceAlbum(album, previousVisibility);
    return loadAlbum(id);
  },

  async removeAlbum({ id }, access) {
    const [album] = await access.lock(Album, id);
    await album.destroy();
    announceAlbum(album);
  },

  listItems: ownTransactions(async ({ albumId, ...paging }, access) => {
    const { serviceId, ...page } = await loadItemPage(albumId, paging);
    access.to(serviceId);
    return page;
  }),

  async getItem({ id }, access) {
    const [item] = await access.load(AlbumItem, id);
    return item;
  },

  async createItem(input, access) {
    const [{ serviceId }] = await access.load(Album, input.albumId);
    return createOnce(AlbumItem, input.id, async () => {
      const item = await AlbumItem.create({ ...input, serviceId, uploaderId: access.caller.userId });
      await announceItem(item);
      return item;
    });
  },

  async updateItem({ id, version, ...fields }, access) {
    const [item] = await access.lock(AlbumItem, id);
    const previousVisibility = item.visibility;
    await item.update({ ...fields, version: nextVersion(item, version) });
    await announceItem(item, previousVisibility);
    return item;
  },

  async removeItem({ id }, access) {
    const [item] = await access.lock(AlbumItem, id);
    await announceItem(item);
    await item.destroy();
  },
};
