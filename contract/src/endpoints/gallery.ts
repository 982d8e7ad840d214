import { z } from 'zod';
import { ROLES, SERVICE_VISIBILITIES } from '../access';
import type { Endpoints } from '../endpoint';
import {
  byId,
  FILE_KINDS,
  filePath,
  id,
  instant,
  nothing,
  orNull,
  pageOf,
  paging,
  title,
  version,
} from '../fields';

const visibility = z.enum(SERVICE_VISIBILITIES);

const album = z.object({
  id,
  serviceId: id,
  title: z.string(),
  visibility,
  version: z.number(),
  /** This and `coverPath` consider only the items that the caller can read. */
  itemCount: z.number(),
  coverPath: z.string().nullable(),
});
export type Album = z.infer<typeof album>;

const albumItem = z.object({
  id,
  path: z.string(),
  kind: z.enum(FILE_KINDS),
  title: z.string().nullable(),
  /** Null inherits the album's visibility. The stricter of the two applies. */
  visibility: visibility.nullable(),
  version: z.number(),
  createdAt: instant,
});
export type AlbumItem = z.infer<typeof albumItem>;

const albumFields = { title, visibility: visibility.default('members') };

const forReaders = { who: ROLES, tool: 'gallery', topics: ['gallery'] } as const;
const forStaff = { ...forReaders, who: ['staff'] } as const;

export const galleryApi = {
  listAlbums: {
    ...forReaders,
    method: 'GET',
    path: '/albums',
    summary: 'The albums that the caller can read, newest first',
    input: z.object({ serviceId: id, ...paging }),
    reply: pageOf(album),
  },
  getAlbum: {
    ...forReaders,
    method: 'GET',
    path: '/albums/:id',
    summary: 'One album',
    input: byId,
    reply: album,
  },
  createAlbum: {
    ...forStaff,
    method: 'POST',
    path: '/albums',
    summary: 'Create an album',
    input: z.object({ id, serviceId: id, ...albumFields }),
    reply: album,
    refusals: ['ALREADY_CREATED'],
  },
  updateAlbum: {
    ...forStaff,
    method: 'PUT',
    path: '/albums/:id',
    summary: "Change an album's title or visibility",
    input: z.object({ id, version, ...albumFields }),
    reply: album,
    refusals: ['STALE'],
  },
  removeAlbum: {
    ...forStaff,
    method: 'DELETE',
    path: '/albums/:id',
    summary: 'Delete an album with its items and their files',
    input: byId,
    reply: nothing,
  },
  listItems: {
    ...forReaders,
    method: 'GET',
    path: '/albums/:albumId/items',
    summary: "An album's photos and videos that the caller can read, newest first",
    input: z.object({ albumId: id, ...paging }),
    reply: pageOf(albumItem),
  },
  getItem: {
    ...forReaders,
    method: 'GET',
    path: '/album-items/:id',
    summary: 'One photo or video',
    input: byId,
    reply: albumItem,
  },
  createItem: {
    ...forStaff,
    method: 'POST',
    path: '/albums/:albumId/items',
    summary: 'Add an uploaded photo or video to an album',
    input: z.object({
      id,
      albumId: id,
      path: filePath(['image', 'video']),
      title: orNull(title),
      visibility: orNull(visibility),
    }),
    reply: albumItem,
  },
  updateItem: {
    ...forStaff,
    method: 'PUT',
    path: '/album-items/:id',
    summary: "Change an item's caption or visibility",
    input: z.object({ id, version, title: orNull(title), visibility: visibility.nullable() }),
    reply: albumItem,
    refusals: ['STALE'],
  },
  removeItem: {
    ...forStaff,
    method: 'DELETE',
    path: '/album-items/:id',
    summary: 'Delete an item and its file',
    input: byId,
    reply: nothing,
  },
} as const satisfies Endpoints;
