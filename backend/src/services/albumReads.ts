import type { Album, AlbumItem } from '@dagsro/contract';
import { isoText, jsonRows, preparedRead } from '../database/preparedRead';
import { toPage } from '../database/rows';
import { found } from '../refusal';

type Paging = { cursor?: number; limit: number };
type Rows<Row> = { rows: (Row & { sequence: number })[] };

/** The subqueries run under the caller's row rules, so a hidden item is never counted or used as the cover. */
const SELECT_ALBUMS = `
  SELECT id, sequence, service_id AS "serviceId", title, visibility, version,
    (SELECT count(*) FROM media_items WHERE album_id = albums.id) AS "itemCount",
    (SELECT path FROM media_items WHERE album_id = albums.id AND kind = 'image'
     ORDER BY sequence DESC LIMIT 1) AS "coverPath"
  FROM albums`;

const PAGE_PARAMS = { parentId: 'uuid', cursor: 'bigint', limit: 'bigint' } as const;
const buildPageSql = (query: string, { cursor, limit }: { cursor: string; limit: string }) =>
  jsonRows(`${query} AND sequence < ${cursor} ORDER BY sequence DESC LIMIT ${limit} + 1`);

const readAlbum = preparedRead('album', { id: 'uuid' }, ({ id }) => `${SELECT_ALBUMS} WHERE id = ${id}`);

const readAlbumPage = preparedRead(
  'album_page',
  PAGE_PARAMS,
  ({ parentId, ...page }) =>
    `SELECT ${buildPageSql(`${SELECT_ALBUMS} WHERE service_id = ${parentId}`, page)} AS rows`,
);

const readItemPage = preparedRead('album_item_page', PAGE_PARAMS, ({ parentId, ...page }) => {
  const items = `SELECT id, sequence, path, kind, title, visibility, version, ${isoText('created_at')} AS "createdAt"
    FROM media_items WHERE album_id = ${parentId}`;
  return `SELECT service_id AS "serviceId", ${buildPageSql(items, page)} AS rows FROM albums WHERE id = ${parentId}`;
});

export async function loadAlbum(id: string): Promise<Album> {
  return found(JSON.parse(await readAlbum({ id })) as Album | null);
}

export async function loadAlbumPage(serviceId: string, { cursor = Number.MAX_SAFE_INTEGER, limit }: Paging) {
  const { rows } = JSON.parse(await readAlbumPage({ parentId: serviceId, cursor, limit })) as Rows<Album>;
  return toPage(rows, limit, (last) => last.sequence);
}

/** Returns the page together with the album's `serviceId`. */
export async function loadItemPage(albumId: string, { cursor = Number.MAX_SAFE_INTEGER, limit }: Paging) {
  const json = await readItemPage({ parentId: albumId, cursor, limit });
  const { serviceId, rows } = found(JSON.parse(json) as (Rows<AlbumItem> & { serviceId: string }) | null);
  return { serviceId, ...toPage(rows, limit, (last) => last.sequence) };
}
