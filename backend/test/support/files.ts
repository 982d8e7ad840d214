import { api } from '@dagsro/contract';
import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';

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
