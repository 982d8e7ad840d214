import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { FAMILY, MEMBERS, STAFF } from './cast';

const getCitizenKey = ({ service, citizen }) => ({ serviceId: service.id, userId: citizen.id });
const adminOnly = (input) => ({ input, allow: ['admin'] });

/** The input of an edit that changes nothing, at the current version. */
const buildEditInput = (getEndpoint) => async (cast) => ({
  ...(await cast.admin.call(getEndpoint, getCitizenKey(cast))),
  ...getCitizenKey(cast),
});

export const endpoints = {
  'services.setTool': adminOnly(({ service }) => ({ serviceId: service.id, tool: 'news', enabled: false })),
  'services.createDepartment': adminOnly(({ service }) => ({
    id: randomUUID(),
    serviceId: service.id,
    name: 'Garden',
  })),
  'services.renameDepartment': adminOnly(({ department }) => ({ id: department.id, name: 'Garden' })),
  'services.removeDepartment': adminOnly(async ({ service }) => ({
    id: (await service.addDepartment('Garden')).id,
  })),
  'members.list': adminOnly(({ service }) => ({ serviceId: service.id })),
  'members.get': adminOnly(getCitizenKey),
  'members.createCitizen': adminOnly(({ service }) => ({
    id: randomUUID(),
    serviceId: service.id,
    displayName: 'Erik Dam',
  })),
  'members.update': adminOnly(buildEditInput(api.members.get)),
  'members.remove': adminOnly(async ({ service }) =>
    getCitizenKey({ service, citizen: await service.add('citizen') }),
  ),
  'profiles.list': {
    input: ({ service }) => ({ serviceId: service.id }),
    allow: [...MEMBERS, ...FAMILY],
    hides: ({ citizen }) => [citizen.id],
  },
  'profiles.get': { input: getCitizenKey, allow: [...MEMBERS, ...FAMILY] },
  'profiles.update': { input: buildEditInput(api.profiles.get), allow: ['citizen', ...STAFF] },
};
