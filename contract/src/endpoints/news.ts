import { z } from 'zod';
import { ROLES, SERVICE_VISIBILITIES } from '../access';
import type { Endpoints } from '../endpoint';
import {
  byId,
  id,
  imagePath,
  instant,
  nothing,
  orNull,
  pageOf,
  paging,
  text,
  title,
  version,
} from '../fields';
import { LIMITS } from '../limits';

/** The server keeps, and the app opens, only links that pass this check. */
export const isAllowedLink = (url: string) => /^(https?:\/\/|mailto:|tel:)\S+$/i.test(url);

const newsPost = z.object({
  id,
  serviceId: id,
  title: z.string(),
  bodyHtml: z.string(),
  imagePath: z.string().nullable(),
  visibility: z.enum(SERVICE_VISIBILITIES),
  authorName: z.string(),
  publishedAt: instant,
  version: z.number(),
});
export type NewsPost = z.infer<typeof newsPost>;

const postFields = {
  title,
  bodyHtml: text(LIMITS.newsBodyLength).min(1),
  imagePath: orNull(imagePath),
  visibility: z.enum(SERVICE_VISIBILITIES).default('members'),
};

const forReaders = { who: ROLES, tool: 'news', topics: ['news'] } as const;
const forStaff = { ...forReaders, who: ['staff'] } as const;

export const newsApi = {
  list: {
    ...forReaders,
    method: 'GET',
    path: '/news',
    summary: 'The posts that the caller can read, newest first, with their bodies for offline use',
    input: z.object({ serviceId: id, ...paging }),
    reply: pageOf(newsPost),
  },
  get: {
    ...forReaders,
    method: 'GET',
    path: '/news/:id',
    summary: 'One post',
    input: byId,
    reply: newsPost,
  },
  create: {
    ...forStaff,
    method: 'POST',
    path: '/news',
    summary: 'Publish a post. `bodyHtml` is reduced to paragraphs, headings, bold, lists and links',
    input: z.object({ id, serviceId: id, ...postFields }),
    reply: newsPost,
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...forStaff,
    method: 'PUT',
    path: '/news/:id',
    summary: 'Edit a post',
    input: z.object({ id, version, ...postFields }),
    reply: newsPost,
    refusals: ['STALE'],
  },
  remove: {
    ...forStaff,
    method: 'DELETE',
    path: '/news/:id',
    summary: 'Delete a post and its image',
    input: byId,
    reply: nothing,
  },
} as const satisfies Endpoints;
