import { api, DAY_MS } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { dirname } from 'node:path';
import { Writable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { attemptUpload, createImage, uploadFile } from '../../dev/support/uploadFile';
import { StoredFile } from '../src/models';
import { createPdfBytes, findSignedUrls, isOnDisk, listDiskEntries, readFixture } from './support/files';
import { addHome } from './support/home';
import { useServer } from './support/useServer';

const MEGABYTE = 2 ** 20;
const server = await useServer();
const { staff, citizen, planAppointment } = await addHome(server);
const jpeg = await createImage().jpeg().toBuffer();
const heic = readFixture('red-128x96.heic');
const video = readFixture('with-location.mp4');

const readStoredState = async () => ({
  diskEntries: await listDiskEntries(server),
  rowCount: await server.system(() => StoredFile.count()),
});

async function uploadAndDownload(options, urlField = 'url') {
  const urls = await findSignedUrls(staff, await uploadFile(server, staff, options));
  const response = await fetch(server.url + urls[urlField]);
  return Buffer.from(await response.arrayBuffer());
}

/** Sends the start of a multipart body of `contentLength` bytes, and leaves the request open. */
function startPartialUpload(contentLength, id = randomUUID()) {
  const headers = {
    Authorization: `Bearer ${staff.token}`,
    'Content-Type': 'multipart/form-data; boundary=boundary',
    'Content-Length': contentLength,
  };
  const upload = request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => {});
  onTestFinished(() => void upload.destroy());
  upload.write(`--boundary\r\nContent-Disposition: form-data; name="id"\r\n\r\n${id}\r\n`);
  upload.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="plan.pdf"\r\n\r\n');
  upload.write(createPdfBytes());
  return upload;
}

describe('images', () => {
  const createPhonePhoto = () =>
    createImage(400, 300)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 40/1 34/1' } })
      .jpeg()
      .toBuffer();

  test.for(['url', 'thumbnailUrl'])('orientation 6 is applied in the %s variant', async (urlField) => {
    const stored = await uploadAndDownload({ content: await createPhonePhoto() }, urlField);
    expect(await sharp(stored).metadata()).toMatchObject({ width: 300, height: 400 });
  });

  test.for(['url', 'thumbnailUrl'])('the GPS position is removed from the %s variant', async (urlField) => {
    const content = await createPhonePhoto();
    const stored = await uploadAndDownload({ content }, urlField);
    expect(await sharp(content).metadata()).toHaveProperty('exif');
    expect(await sharp(stored).metadata()).not.toHaveProperty('exif');
  });

  test('a thumbnail is at most 640 pixels on its longest edge', async () => {
    const content = await createImage(2000, 1000).jpeg().toBuffer();
    const stored = await uploadAndDownload({ content }, 'thumbnailUrl');
    expect(await sharp(stored).metadata()).toMatchObject({ width: 640, height: 320 });
  });

  test('JPEG bytes named tur.HEIC are stored as a JPEG', async () => {
    const stored = await uploadAndDownload({ content: jpeg, name: 'tur.HEIC' });
    expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 400 });
  });

  test('a HEIC is converted to a JPEG with the same pixels', async () => {
    const stored = sharp(await uploadAndDownload({ content: heic, name: 'tur.HEIC' }));
    const [red, green] = await stored.raw().toBuffer();
    expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 128, height: 96 });
    expect(red - green).toBeGreaterThan(180);
  });

  test.for(['png', 'webp', 'gif', 'avif'])('a %s is converted to a JPEG', async (format) => {
    const stored = await uploadAndDownload({
      content: await createImage(64, 48).toFormat(format).toBuffer(),
    });
    expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
  });
});

describe('videos and documents', () => {
  test("a video's GPS position is erased without changing its length", async () => {
    const stored = await uploadAndDownload({ content: video });
    expect(video.includes('+55.6761')).toBe(true);
    expect(stored.includes('+55.6761')).toBe(false);
    expect(stored).toHaveLength(video.length);
  });

  test('a document of exactly 50 MB is accepted', async () => {
    const { body } = await attemptUpload(server, staff, { content: createPdfBytes(50 * MEGABYTE) });
    expect(body).toMatchObject({ kind: 'document', size: 50 * MEGABYTE });
  });

  test('a request with only a file part keeps its Danish file name', async () => {
    const body = new FormData();
    body.append('file', new Blob([createPdfBytes()]), 'Blåbærgrød.pdf');
    const headers = { Authorization: `Bearer ${staff.token}` };
    const response = await fetch(`${server.url}/media`, { method: 'POST', headers, body });
    expect(await response.json()).toMatchObject({ name: 'Blåbærgrød.pdf', contentType: 'application/pdf' });
  });
});

describe('refusals', () => {
  function createJpegWithDimensions(width, height) {
    const content = Buffer.from(jpeg);
    const frameHeaderOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
    content.writeUInt16BE(height, frameHeaderOffset + 5);
    content.writeUInt16BE(width, frameHeaderOffset + 7);
    return content;
  }

  test.for([
    ['an empty file', Buffer.alloc(0), 422, 'emptyFile'],
    ['HTML named photo.jpg', Buffer.from('<html><p>Hello</p></html>'), 422, 'unsupportedFile'],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 422, 'unsupportedFile'],
    ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2), 422, 'damagedFile'],
    ['a truncated HEIC', heic.subarray(0, heic.length - 30), 422, 'damagedFile'],
    ['a truncated video', video.subarray(0, video.length / 2), 422, 'damagedFile'],
    ['an image over 20 MB', Buffer.concat([jpeg], 20 * MEGABYTE + 1), 413, 'tooManyMegabytes:20'],
    ['an image over 200 megapixels', createJpegWithDimensions(20_000, 10_001), 413, 'tooManyMegapixels:200'],
    ['a document over 50 MB', createPdfBytes(50 * MEGABYTE + 1), 413, 'tooManyMegabytes:50'],
  ])('%s is refused and leaves nothing behind', async ([, content, status, problem]) => {
    const initialState = await readStoredState();
    const response = await attemptUpload(server, staff, { content });
    expect(response).toMatchObject({ status, body: { fields: { file: problem } } });
    expect(await readStoredState()).toEqual(initialState);
  });

  test('a body over 500 MB is refused before it has been sent', async () => {
    const [response] = await once(startPartialUpload(501 * MEGABYTE), 'response');
    expect(await json(response)).toMatchObject({
      code: 'TOO_LARGE',
      fields: { file: 'tooManyMegabytes:500' },
    });
  });

  test('an upload without a token is refused', async () => {
    expect((await attemptUpload(server, {})).status).toBe(401);
  });

  test('an id that is not a UUID is refused', async () => {
    const { body } = await attemptUpload(server, staff, { id: '../other' });
    expect(body.fields).toEqual({ id: 'invalid' });
  });

  test('a full disk is reported as STORAGE_FULL and leaves nothing behind', async () => {
    const initialState = await readStoredState();
    const staging = await server.parts.files.createStagingArea();
    const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
    vi.spyOn(server.parts.files, 'createStagingArea').mockResolvedValueOnce({
      ...staging,
      write: (_variant, content) =>
        pipeline(content, new Writable({ write: (_chunk, _encoding, done) => done(error) })),
    });

    const response = await attemptUpload(server, staff, { content: createPdfBytes(5 * MEGABYTE) });
    expect(response).toMatchObject({ status: 507, body: { code: 'STORAGE_FULL' } });
    expect(await readStoredState()).toEqual(initialState);
  });
});

describe('retries', () => {
  test('an aborted upload that is retried stores one file', async () => {
    const id = randomUUID();
    const initialEntries = await listDiskEntries(server);
    const upload = startPartialUpload(MEGABYTE, id);
    await expect
      .poll(() => listDiskEntries(server))
      .toContainEqual(expect.stringMatching(/^staging\/.*full$/));
    upload.destroy();

    await uploadFile(server, staff, { id, content: createPdfBytes() });
    const expectedEntries = [...initialEntries, `document/${id}`, `document/${id}/full`].sort();
    await expect.poll(() => listDiskEntries(server)).toEqual(expectedEntries);
  });

  test('concurrent uploads with one id return the same path', async () => {
    const id = randomUUID();
    const paths = await Promise.all([1, 2, 3].map(() => uploadFile(server, staff, { id })));
    expect(new Set(paths)).toEqual(new Set([`image/${id}`]));
  });

  test("another user's id is refused", async () => {
    const id = randomUUID();
    await uploadFile(server, staff, { id });
    expect((await attemptUpload(server, citizen, { id })).body.code).toBe('CONFLICT');
  });
});

describe('clean-up', () => {
  async function runRemovalJobs() {
    await server.rescheduleJobs();
    const sql = "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'removeFileIfUnused'";
    await expect.poll(async () => (await server.runtime.libraryPool.query(sql)).rowCount).toBe(0);
  }

  test('an upload that is never attached is removed', async () => {
    const path = await uploadFile(server, staff);
    await runRemovalJobs();
    expect(isOnDisk(server, path)).toBe(false);
    expect(await findSignedUrls(staff, path)).toBeUndefined();
  });

  test('a file is kept while another row still holds it', async () => {
    const picture = await uploadFile(server, staff);
    const [firstId, secondId] = [randomUUID(), randomUUID()];
    for (const id of [firstId, secondId]) await planAppointment({ id, picture, date: '2027-06-01' });
    await staff.call(api.appointments.remove, { id: firstId });
    await runRemovalJobs();
    expect(isOnDisk(server, picture)).toBe(true);
  });

  test('only staging areas older than a day are removed', async () => {
    const createDirectory = async () =>
      dirname((await server.parts.files.createStagingArea()).getLocalPath('full'));
    const [abandonedDirectory, activeDirectory] = [await createDirectory(), await createDirectory()];
    await utimes(abandonedDirectory, 0, 0);
    await server.parts.files.removeStagingAreas(DAY_MS);
    expect([abandonedDirectory, activeDirectory].filter(existsSync)).toEqual([activeDirectory]);
  });
});
