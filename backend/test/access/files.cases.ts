import { api } from '@dagsro/contract';
import { uploadFile } from '../../../dev/support/uploadFile';
import { STAFF } from './cast';

async function attachAppointmentPhoto({ server, staff, appointmentInput }) {
  const path = await uploadFile(server, staff);
  await staff.call(api.appointments.create, appointmentInput({ picture: path }));
  return { path };
}

export const tables = {
  files: { row: attachAppointmentPhoto, read: ['citizen', ...STAFF], write: [] },
  attachments: { row: attachAppointmentPhoto, read: ['citizen', ...STAFF], write: [] },
};

export const endpoints = {
  'media.signUrls': {
    input: async (cast) => ({ paths: [(await attachAppointmentPhoto(cast)).path] }),
    hides: (_cast, { paths }) => paths,
    allow: ['citizen', ...STAFF],
  },
};
