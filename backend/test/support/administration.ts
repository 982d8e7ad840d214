import { api } from '@dagsro/contract';
import { endExpiredMemberships } from '../../src/jobs';
import { addHome } from './home';

/** The result of `addHome`, plus the service's only admin. */
export async function addHomeWithAdmin(server, options) {
  const home = await addHome(server, options);
  const admin = await home.service.add('staff', { name: 'Hanne Krog', isAdmin: true });
  return { ...home, admin };
}

export const getMember = ({ admin, service }, member) =>
  admin.call(api.members.get, { serviceId: service.id, userId: member.id });

/** Sends the member's current fields with `changes`, as the form does. Returns the status and the body. */
export async function updateMember(home, member, changes) {
  const current = await getMember(home, member);
  const key = { serviceId: home.service.id, userId: member.id };
  return home.admin.attempt(api.members.update, { ...current, ...key, ...changes });
}

export const removeMember = ({ admin, service }, member) =>
  admin.attempt(api.members.remove, { serviceId: service.id, userId: member.id });

export const setTool = ({ admin, service }, tool, enabled) =>
  admin.call(api.services.setTool, { serviceId: service.id, tool, enabled });

/** Runs the scheduled job, which enqueues one job for each expired membership. */
export const enqueueExpiredMemberships = (server) => server.system(() => endExpiredMemberships.run());

export async function listServiceIds(person) {
  const { memberships } = await person.call(api.auth.me);
  return memberships.map(({ serviceId }) => serviceId);
}

export const getNames = (people) => people.map(({ displayName }) => displayName);
