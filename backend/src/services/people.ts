import type { Person, ProblemName, Role } from '@dagsro/contract';
import { Op, type WhereOptions } from 'sequelize';
import { now } from '../database/work';
import { Department, MemberDepartment, Membership, User } from '../models';
import { invalid } from '../refusal';

export function distinctIds(ids: (string | null | undefined)[]): string[] {
  return [...new Set(ids)].filter((id) => typeof id === 'string');
}

/** Memberships that have not ended. The row rules hide the others too, but the system sees past those. */
export function findMembers(where: WhereOptions<Membership>): Promise<Membership[]> {
  // A request that waited for a lock can have an earlier now() than the request that ended a membership.
  const current = { isOffboarded: false, [Op.or]: [{ endsAt: null }, { endsAt: { [Op.gt]: now() } }] };
  return Membership.findAll({ where: { [Op.and]: [where, current] } });
}

/** Names and photos, of those that the caller may see. */
export function findPeople(ids: (string | null)[]): Promise<Person[]> {
  return User.findAll({
    where: { id: distinctIds(ids) },
    attributes: ['id', 'displayName', 'photoPath'],
    raw: true,
  });
}

const NOT_IN_ROLE: Record<string, ProblemName> = { staff: 'notStaff', citizen: 'notCitizen' };

/** Refuses, at the field that names them, people who do not have one of the roles in the service. */
export async function requireMembers(
  serviceId: string,
  roles: Role[],
  fields: Record<string, string | string[] | null>,
): Promise<void> {
  for (const [field, named] of Object.entries(fields)) {
    const userId = distinctIds([named].flat());
    if (userId.length > 0 && (await findMembers({ serviceId, userId, role: roles })).length < userId.length) {
      throw invalid({ [field]: NOT_IN_ROLE[roles.join()] ?? 'notInService' });
    }
  }
}

export async function isCitizen(serviceId: string, userId: string): Promise<boolean> {
  return (await findMembers({ serviceId, userId, role: 'citizen' })).length > 0;
}

export async function requireDepartment(serviceId: string, departmentId: string | null): Promise<void> {
  if (departmentId && !(await Department.count({ where: { id: departmentId, serviceId } }))) {
    throw invalid({ departmentId: 'noSuchDepartment' });
  }
}

/** The department that someone's tasks belong under: the preferred one if it is theirs, or else one that is. */
export async function departmentOf(
  serviceId: string,
  userId: string,
  preferred: string | null = null,
): Promise<string | null> {
  const theirs = await MemberDepartment.findAll({ where: { serviceId, userId }, order: ['departmentId'] });
  return (
    (theirs.find(({ departmentId }) => departmentId === preferred) ?? theirs[0])?.departmentId ?? preferred
  );
}
