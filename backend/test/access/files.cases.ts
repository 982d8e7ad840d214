import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { select } from '../../src/database/work';
import { STAFF } from './cast';

async function appointmentPhoto({ server, staff, appointmentInput }) {
  const path = `image/${randomUUID()}`;
  await server.system(() =>
    select(
      `INSERT INTO files (path, uploader_id, name, content_type, size, created_at) VALUES ($path, $id, 'a.jpg', 'image/jpeg', 1, now())`,
      { path, id: staff.id },
    ),
  );
  await staff.call(api.appointments.create, appointmentInput({ picture: path }));
  return { path };
}

export const tables = {
  files: { row: appointmentPhoto, read: ['citizen', ...STAFF], write: ['staff'] },
  attachments: { row: appointmentPhoto, read: ['citizen', ...STAFF], write: [] },
};
