import { alphabetical, searchFor, type Language, type Member, type MemberFilter } from '@dagsro/contract';
import { jsonRows, preparedRead } from '../../database/preparedRead';
import { pageByOffset } from '../../database/rows';

type MemberRow = Member & { isAdmin: boolean; endsAt: string | null };

const readMembers = preparedRead(
  'service_members',
  { serviceId: 'uuid', role: 'text' },
  ({ serviceId, role }) => `
    SELECT ${jsonRows(`
      SELECT u.id, display_name AS "displayName", photo_path AS "photoPath", role, job_title AS "jobTitle",
        is_admin AS "isAdmin", ends_at AS "endsAt",
        ARRAY(SELECT department_id FROM member_departments d
              WHERE (d.service_id, d.user_id) = (m.service_id, m.user_id)) AS "departmentIds"
      FROM memberships m JOIN users u ON u.id = m.user_id
      WHERE service_id = ${serviceId} AND role = coalesce(${role}, role)`)} AS items`,
);

/** One page of the members that the caller may see, in the alphabetical order of `language`. */
export async function listMembers({ serviceId, role, search, ...paging }: MemberFilter, language: Language) {
  const { items } = JSON.parse(await readMembers({ serviceId, role: role ?? null })) as {
    items: MemberRow[];
  };
  const matchesSearch = searchFor(search);
  const compare = alphabetical(language);
  const members = items
    .filter(({ displayName }) => matchesSearch(displayName))
    .sort((a, b) => compare(a.displayName, b.displayName) || compare(a.id, b.id));
  return pageByOffset(paging, ({ offset, limit }) => members.slice(offset, offset + limit));
}
