import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { uploadFile } from '../../dev/support/uploadFile';
import { createPdfBytes, findSignedUrls } from './support/files';
import { addHome } from './support/home';
import { useServer } from './support/useServer';

const server = await useServer();
const { service, staff, citizen, planAppointment, appointmentInput } = await addHome(server);

async function createDocumentUrl(uploader = staff) {
  const path = await uploadFile(server, uploader, { content: createPdfBytes(1000) });
  return new URL(server.url + (await findSignedUrls(uploader, path)).url);
}

describe('signed URLs', () => {
  test('a download has the detected content type', async () => {
    const { headers } = await fetch(await createDocumentUrl());
    expect(headers.get('Content-Type')).toBe('application/pdf');
  });

  test.for([
    ['bytes=0-1', 206, 'bytes 0-1/1000', 2],
    ['bytes=900-', 206, 'bytes 900-999/1000', 100],
    ['bytes=1000-', 416, 'bytes */1000', 0],
  ])('%s of 1,000 bytes returns %i', async ([range, ...expected]) => {
    const response = await fetch(await createDocumentUrl(), { headers: { Range: range } });
    const { byteLength } = await response.arrayBuffer();
    expect([response.status, response.headers.get('Content-Range'), byteLength]).toEqual(expected);
  });

  test('a URL is valid until its expiry', async () => {
    const url = await createDocumentUrl();
    const expires = Number(url.searchParams.get('expires'));
    server.clock.set(new Date(expires - 60_000));
    expect((await fetch(url)).status).toBe(200);
    server.clock.set(new Date(expires));
    expect((await fetch(url)).status).toBe(403);
  });

  test.for([
    ['expires', '9999999999999'],
    ['variant', 'thumbnail'],
    ['signInId', randomUUID()],
    ['signature', ''],
  ])('a URL with an altered %s is refused', async ([parameter, value]) => {
    const url = await createDocumentUrl();
    url.searchParams.set(parameter, value);
    expect((await fetch(url)).status).toBe(403);
  });

  test("a signature is refused for another file's path", async () => {
    const url = await createDocumentUrl();
    url.search = (await createDocumentUrl()).search;
    expect((await fetch(url)).status).toBe(403);
  });

  test('a URL stops working when its user signs out', async () => {
    const colleague = await service.add('staff');
    const url = await createDocumentUrl(colleague);
    await colleague.call(api.auth.signOut);
    expect((await fetch(url)).status).toBe(404);
  });
});

describe('attachments', () => {
  test('a photo becomes readable through the row that it is attached to', async () => {
    const picture = await uploadFile(server, staff);
    expect(await findSignedUrls(citizen, picture)).toBeUndefined();
    await planAppointment({ picture });
    expect(await findSignedUrls(citizen, picture)).toMatchObject({ path: picture });
  });

  test('a user cannot attach a file that they cannot read', async () => {
    const picture = await uploadFile(server, citizen);
    const { body } = await staff.attempt(api.appointments.create, appointmentInput({ picture }));
    expect(body.fields).toEqual({ picture: 'noSuchFile' });
  });
});
