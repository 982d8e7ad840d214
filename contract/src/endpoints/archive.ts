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

/** With an owner, `private` is the owner and uploader, `members` adds staff, `relatives` the owner's relatives. */
const visibility = z.enum(['private', ...SERVICE_VISIBILITIES]);
export type ArchiveVisibility = z.infer<typeof visibility>;

const archiveFile = z.object({
  id,
  serviceId: id,
  path: z.string(),
  kind: z.enum(FILE_KINDS),
  title: z.string(),
  visibility,
  /** Null for a file that is shared with the whole service. */
  ownerUserId: id.nullable(),
  /** Also null when the owner has left the service. */
  ownerName: z.string().nullable(),
  uploaderId: id,
  version: z.number(),
  createdAt: instant,
});
export type ArchiveFile = z.infer<typeof archiveFile>;

const forReaders = { who: ROLES, tool: 'archive', topics: ['archive', 'members', 'access'] } as const;
const forMembers = { who: ['citizen', 'staff'], tool: 'archive', topics: ['archive'] } as const;

export const archiveApi = {
  list: {
    ...forReaders,
    method: 'GET',
    path: '/archive-files',
    summary: "The caller's own files and those shared with them, newest first",
    input: z.object({ serviceId: id, ownerUserId: id.optional(), ...paging }),
    reply: pageOf(archiveFile),
  },
  get: {
    ...forReaders,
    method: 'GET',
    path: '/archive-files/:id',
    summary: 'One archive file',
    input: byId,
    reply: archiveFile,
  },
  create: {
    ...forMembers,
    method: 'POST',
    path: '/archive-files',
    summary: "Add an upload to one's own archive or, as staff, to a citizen's or the whole service's",
    input: z.object({
      id,
      serviceId: id,
      path: filePath(),
      ownerUserId: id.nullable(),
      /** Defaults to the uploaded file's name. */
      title: orNull(title),
      /** Defaults to `private`, or to `members` without an owner. */
      visibility: visibility.optional(),
    }),
    reply: archiveFile,
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...forMembers,
    method: 'PUT',
    path: '/archive-files/:id',
    summary: "Change a file's title or visibility",
    input: z.object({ id, version, title, visibility }),
    reply: archiveFile,
    refusals: ['STALE'],
  },
  remove: {
    ...forMembers,
    method: 'DELETE',
    path: '/archive-files/:id',
    summary: 'Delete an archive file',
    input: byId,
    reply: nothing,
  },
} as const satisfies Endpoints;
