import type { api } from '@dagsro/contract';
import { literal, type FindAttributeOptions } from 'sequelize';
import { createOnce, nextVersion, pageBySequence } from '../database/rows';
import { Album, AlbumItem } from '../models';
import { found } from '../refusal';
import type { Controller } from '../routes/controller';
import { getReaderRoles } from '../services/visibility';
import { announce } from '../sockets/announce';

const FROM_ALBUM_ITEMS = 'FROM media_items WHERE album_id = "Album".id';
/** The subqueries run under the caller's row rules, so a hidden item is never counted or used as the cover. */
const SUMMARY_ATTRIBUTES: FindAttributeOptions = {
  include: [
    [literal(`(SELECT count(*)::integer ${FROM_ALBUM_ITEMS})`), 'itemCount'],
    [
      literal(`(SELECT path ${FROM_ALBUM_ITEMS} AND kind = 'image' ORDER BY sequence DESC LIMIT 1)`),
      'coverPath',
    ],
  ],
};

async function loadAlbumSummary(id: string): Promise<Album> {
  return found(await Album.findByPk(id, { attributes: SUMMARY_ATTRIBUTES }));
}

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
  listAlbums: ({ serviceId, ...paging }) =>
    pageBySequence(Album, paging, { where: { serviceId }, attributes: SUMMARY_ATTRIBUTES }),

  async getAlbum({ id }, access) {
    const album = await loadAlbumSummary(id);
    access.to(album.serviceId);
    return album;
  },

  async createAlbum(input) {
    announceAlbum(await createOnce(Album, input.id, () => Album.create(input)));
    return loadAlbumSummary(input.id);
  },

  async updateAlbum({ id, version, ...fields }, access) {
    const [album] = await access.lock(Album, id);
    const previousVisibility = album.visibility;
    await album.update({ ...fields, version: nextVersion(album, version) });
    announceAlbum(album, previousVisibility);
    return loadAlbumSummary(id);
  },

  async removeAlbum({ id }, access) {
    const [album] = await access.lock(Album, id);
    await album.destroy();
    announceAlbum(album);
  },

  async listItems({ albumId, ...paging }, access) {
    await access.load(Album, albumId);
    return pageBySequence(AlbumItem, paging, { where: { albumId } });
  },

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
