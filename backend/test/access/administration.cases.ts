import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { FAMILY, MEMBERS, STAFF } from './cast';

const getCitizenKey = ({ service, citizen }) => ({ serviceId: service.id, userId: citizen.id });
const createAdminCase = (input) => ({ input, allow: ['admin'] });

/** The input of an edit that changes nothing, at the current version. */
const buildEditInput = (getEndpoint) => async (cast) => ({
  ...(await cast.admin.call(getEndpoint, getCitizenKey(cast))),
  ...getCitizenKey(cast),
});

export const endpoints = {
  'services.setTool': createAdminCase(({ service }) => ({
    serviceId: service.id,
    tool: 'news',
    enabled: false,
  })),
  'services.createDepartment': createAdminCase(({ service }) => ({
    id: randomUUID(),
    serviceId: service.id,
    name: 'Garden',
  })),
  'services.renameDepartment': createAdminCase(({ department }) => ({ id: department.id, name: 'Garden' })),
  'services.removeDepartment': createAdminCase(async ({ service }) => ({
    id: (await service.addDepartment('Garden')).id,
  })),
  'members.list': createAdminCase(({ service }) => ({ serviceId: service.id })),
  'members.get': createAdminCase(getCitizenKey),
  'members.createCitizen': createAdminCase(({ service }) => ({
    id: randomUUID(),
    serviceId: service.id,
    displayName: 'Erik Dam',
  })),
  'members.update': createAdminCase(buildEditInput(api.members.get)),
  'members.remove': createAdminCase(async ({ service }) =>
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
