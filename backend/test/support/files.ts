import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { uploadFile } from '../../../dev/support/uploadFile';

export const readFixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

/** `byteCount` bytes that start with the PDF signature. */
export const createPdfBytes = (byteCount = 1000) => Buffer.concat([Buffer.from('%PDF-1.4\n')], byteCount);

/** The signed URLs of `path` for `person`, or undefined if they cannot read the file. */
export async function findSignedUrls(person, path) {
  const { items } = await person.call(api.media.signUrls, { paths: [path] });
  return items[0];
}

/** Every stored variant and staging entry under the server's media directory. */
export async function listDiskEntries(server) {
  const entries = await readdir(server.mediaDir, { recursive: true });
  return entries.filter((entry) => entry.includes('/')).sort();
}

export const isOnDisk = (server, path) => existsSync(server.parts.files.getDirectory(path));

export const addAlbum = ({ staff, service }, fields) =>
  staff.call(api.gallery.createAlbum, {
    id: randomUUID(),
    serviceId: service.id,
    title: 'Beach trip',
    ...fields,
  });

export async function addAlbumItem({ server, staff }, album, { upload, ...fields } = {}) {
  const path = await uploadFile(server, staff, upload);
  return staff.call(api.gallery.createItem, { id: randomUUID(), albumId: album.id, path, ...fields });
}

/** Adds a file to the archive of `uploader`, unless `fields` names another `ownerUserId`. */
export async function addArchiveFile({ server, service }, uploader, { upload, ...fields } = {}) {
  const path = await uploadFile(server, uploader, upload ?? { content: createPdfBytes(), name: 'Plan.pdf' });
  const input = { id: randomUUID(), serviceId: service.id, ownerUserId: uploader.id, path, ...fields };
  return uploader.call(api.archive.create, input);
}
