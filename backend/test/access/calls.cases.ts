import { ringUser } from '../support/calls';
import { listen } from '../support/listen';
import { MEMBERS } from './cast';

export const tables = {
  call_sessions: {
    row: async ({ server, service, citizen, staff }) =>
      ringUser(await listen(server, citizen), service, staff),
    read: ['citizen', 'staff'],
    write: [],
  },
};

export const endpoints = {
  'calls.contacts': { input: ({ service }) => ({ serviceId: service.id }), allow: MEMBERS },
  'calls.iceServers': { allow: [...MEMBERS, 'staffAndRelative', 'otherStaff'] },
};
