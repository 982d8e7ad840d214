import { api } from '@dagsro/contract';
import { select } from '../../src/database/work';
import { SignInScope } from '../../src/models';
import { EVERYONE, FAMILY, MEMBERS, SIGNED_IN, STAFF, WHOLE_SERVICE } from './cast';

const systemOnly = (row) => ({ row, read: [], write: [] });
const theCitizens = ({ citizen }) => ({ user_id: citizen.id });
const inserted =
  (sql) =>
  async ({ server }) =>
    (await server.system(() => select(`WITH made AS (${sql} RETURNING 1) SELECT FROM made`)))[0];

export const tables = {
  services: { row: ({ service }) => ({ id: service.id }), read: WHOLE_SERVICE, write: ['admin'] },
  departments: { row: ({ department }) => ({ id: department.id }), read: WHOLE_SERVICE, write: ['admin'] },
  users: {
    row: ({ citizen }) => ({ id: citizen.id }),
    read: [...MEMBERS, ...FAMILY],
    write: ['citizen', ...STAFF],
  },
  memberships: {
    row: ({ relative }) => ({ user_id: relative.id }),
    read: ['citizen', ...STAFF, 'relative'],
    write: [],
  },
  member_departments: {
    row: ({ otherCitizen }) => ({ user_id: otherCitizen.id }),
    read: ['otherCitizen', ...STAFF],
    write: ['admin'],
  },
  relative_links: {
    row: ({ relative }) => ({ relative_id: relative.id }),
    read: ['citizen', ...STAFF, 'relative'],
    write: [],
  },
  staff_assignments: { row: ({ citizen }) => ({ citizen_id: citizen.id }), read: STAFF, write: ['admin'] },
  accounts: { row: theCitizens, read: ['citizen', 'admin'], write: [] },
  credentials: systemOnly(theCitizens),
  sign_ins: systemOnly(theCitizens),
  sign_in_scopes: systemOnly(async ({ server, service, citizen, staff }) => {
    await server.system(() =>
      SignInScope.create({ signInId: citizen.signInId, serviceId: service.id, pairedBy: staff.id }),
    );
    return { sign_in_id: citizen.signInId };
  }),
  preferences: {
    async row({ citizen }) {
      await citizen.call(api.preferences.update, { userId: citizen.id, textSize: 'large' });
      return { user_id: citizen.id };
    },
    read: ['citizen', ...STAFF],
    write: ['citizen', ...STAFF],
  },
  migrations: systemOnly(() => ({})),
  attempts: systemOnly(inserted(`INSERT INTO attempts (key) VALUES ('any')`)),
  create_requests: systemOnly(async ({ planTask }) => ({ id: (await planTask()).id })),
  socket_io_attachments: systemOnly(
    inserted(`INSERT INTO socket_io_attachments (created_at) VALUES ('infinity')`),
  ),
};

export const endpoints = {
  'auth.signIn': { input: ({ citizen: { email, password } }) => ({ email, password }), allow: EVERYONE },
  'auth.changePassword': {
    input: ({ citizen }) => ({ currentPassword: citizen.password, newPassword: 'another long password' }),
    allow: SIGNED_IN,
  },
  'auth.signOut': { allow: SIGNED_IN },
  'auth.me': { allow: ['citizen'], hides: ({ citizen }) => [citizen.email] },
  'preferences.get': { input: ({ citizen }) => ({ userId: citizen.id }), allow: ['citizen', ...STAFF] },
  'preferences.update': {
    input: ({ citizen }) => ({ userId: citizen.id, textSize: 'large' }),
    allow: ['citizen', ...STAFF],
  },
  'profiles.people': { input: ({ service }) => ({ serviceId: service.id }), allow: STAFF },
};
