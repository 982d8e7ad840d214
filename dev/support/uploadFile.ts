import type { RefusalReply, UploadedFile } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

type Server = { url: string };
type Uploader = { token?: string };

interface UploadOptions {
  /** Defaults to a small JPEG. */
  content?: Uint8Array;
  name?: string;
  id?: string;
}

/** Returns a sharp pipeline for a single-colour image. */
export const createImage = (width = 400, height = 300) =>
  sharp({ create: { width, height, channels: 3, background: '#4c9fd0' } });

/** Sends `POST /media` as `uploader`, and returns the status and the body. */
export async function attemptUpload(server: Server, { token }: Uploader, options: UploadOptions = {}) {
  const { content = await createImage().jpeg().toBuffer(), name = 'photo.jpg', id = randomUUID() } = options;
  const form = new FormData();
  form.append('id', id);
  form.append('name', name);
  form.append('file', new Blob([content as Uint8Array<ArrayBuffer>]), name);
  const response = await fetch(`${server.url}/media`, {
    method: 'POST',
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    body: form,
  });
  return { status: response.status, body: (await response.json()) as UploadedFile & Partial<RefusalReply> };
}

/** Uploads a file as `uploader` and returns its path. Throws on a refusal. */
export async function uploadFile(server: Server, uploader: Uploader, options?: UploadOptions) {
  const { status, body } = await attemptUpload(server, uploader, options);
  if (status !== 200) throw new Error(`POST /media returned ${status}: ${JSON.stringify(body)}`);
  return body.path;
}

/** Rasterizes `svg`, uploads the image as `uploader` and returns its path. */
export async function uploadSvg(server: Server, uploader: Uploader, svg: string): Promise<string> {
  return uploadFile(server, uploader, { content: await sharp(Buffer.from(svg)).png().toBuffer() });
}
