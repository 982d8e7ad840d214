import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import {
  createEmail,
  NEW_PASSWORD,
  pairDevice,
  requestResetCode,
  requestSignInCode,
  sendInvitation,
  waitForCode,
} from '../support/accounts';
import { EVERYONE, STAFF } from './cast';

const inviteRelative = ({ server, service, citizen }, sender) =>
  sendInvitation(server, sender, service, { citizenId: citizen.id });
const getColleaguesInvitation = async (cast) => ({
  id: (await inviteRelative(cast, await cast.service.add('staff'))).id,
});
/** The cast's `staff` is not assigned to this citizen. */
const addCitizenWithoutEmail = (service) => service.add('citizen', { email: null });

export const tables = {
  invitations: {
    row: async (cast) => ({ id: (await inviteRelative(cast, cast.staff)).id }),
    read: STAFF,
    write: STAFF,
  },
  one_time_codes: {
    row: async (cast) => ({ invitation_id: (await inviteRelative(cast, cast.staff)).id }),
    read: [],
    write: [],
  },
};

export const endpoints = {
  'invitations.list': {
    input: async (cast) => ({ ...(await getColleaguesInvitation(cast)), serviceId: cast.service.id }),
    hides: (_cast, { id }) => [id],
    allow: ['admin'],
  },
  'invitations.create': {
    input: ({ service, citizen }) => ({
      id: randomUUID(),
      serviceId: service.id,
      citizenId: citizen.id,
      email: createEmail(),
    }),
    allow: STAFF,
  },
  'invitations.resend': { input: getColleaguesInvitation, allow: ['admin'] },
  'invitations.revoke': { input: getColleaguesInvitation, allow: ['admin'] },
  'invitations.accept': {
    input: async (cast) => ({
      code: (await inviteRelative(cast, cast.staff)).code,
      name: 'Grete Lind',
      password: NEW_PASSWORD,
    }),
    allow: EVERYONE,
  },
  'invitations.sendJoinCode': {
    input: async ({ service }) => ({
      serviceId: service.id,
      citizenId: (await addCitizenWithoutEmail(service)).id,
      email: createEmail(),
    }),
    allow: ['admin'],
  },
  'invitations.acceptJoinCode': {
    async input({ server, service, otherService, otherStaff }, { email = createEmail() }) {
      const citizenId = (await addCitizenWithoutEmail(otherService)).id;
      await otherStaff.call(api.invitations.sendJoinCode, { serviceId: otherService.id, citizenId, email });
      return { serviceId: service.id, code: await waitForCode(server, email) };
    },
    allow: ['admin'],
  },
  'passwordResets.request': { input: () => ({ email: createEmail() }), allow: EVERYONE },
  'passwordResets.complete': {
    async input({ server }) {
      const { email } = await server.addPerson();
      return { email, code: await requestResetCode(server, email), newPassword: NEW_PASSWORD };
    },
    allow: EVERYONE,
  },
  'devices.list': {
    input: ({ service, citizen }) => ({ serviceId: service.id, citizenId: citizen.id }),
    allow: STAFF,
  },
  'devices.sendSignInCode': {
    input: async ({ service }) => ({
      serviceId: service.id,
      citizenId: (await addCitizenWithoutEmail(service)).id,
    }),
    allow: ['admin'],
  },
  'devices.pair': {
    input: async ({ server, service, admin }) => ({
      code: await requestSignInCode(server, admin, service, await addCitizenWithoutEmail(service)),
    }),
    allow: EVERYONE,
  },
  // Nobody in the cast is on a paired device.
  'devices.addService': { input: () => ({ code: 'AAAAAAAA' }), allow: [] },
  'devices.remove': {
    async input({ server, service, admin }) {
      const citizen = await addCitizenWithoutEmail(service);
      await pairDevice(server, admin, service, citizen);
      const { items } = await admin.call(api.devices.list, { serviceId: service.id, citizenId: citizen.id });
      return { id: items[0].id, serviceId: service.id };
    },
    allow: ['admin'],
  },
};
