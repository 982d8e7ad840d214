import { searchFor, type Member, type MemberFilter } from '@dagsro/contract';
import type { Standing } from '../../caller';
import { jsonRows, preparedRead } from '../../database/preparedRead';
import { pageByOffset } from '../../database/rows';
import { getSortedNames } from './getSortedNames';

type MemberRow = Member & { isAdmin: boolean; endsAt: string | null };

const readMemberPage = preparedRead(
  'member_page',
  { serviceId: 'uuid', sortedIds: 'uuid[]', role: 'text', offset: 'bigint', limit: 'bigint' },
  ({ serviceId, sortedIds, role, offset, limit }) => `
    WITH page AS (
      SELECT sort_index, user_id, role, job_title, is_admin, ends_at
      FROM unnest(${sortedIds}) WITH ORDINALITY sorted (user_id, sort_index) JOIN memberships USING (user_id)
      WHERE service_id = ${serviceId} AND role = coalesce(${role}, role)
      ORDER BY sort_index OFFSET ${offset} LIMIT ${limit})
    SELECT ${jsonRows(`
      SELECT u.id, display_name AS "displayName", photo_path AS "photoPath", role, job_title AS "jobTitle",
        is_admin AS "isAdmin", ends_at AS "endsAt",
        ARRAY(SELECT department_id FROM member_departments d
              WHERE (d.service_id, d.user_id) = (${serviceId}, u.id)) AS "departmentIds"
      FROM page JOIN users u ON u.id = page.user_id ORDER BY sort_index`)} AS items`,
);

/** One page of the members of `service` that the caller may see, in alphabetical order with `priorityIds` first. */
export async function listMembers(
  { serviceId, role, search, ...paging }: MemberFilter,
  service: Standing,
  priorityIds = new Set<string>(),
) {
  const matchesSearch = searchFor(search);
  const names = await getSortedNames(service);
  const sortedIds = names.filter(({ displayName }) => matchesSearch(displayName)).map(({ id }) => id);
  sortedIds.sort((a, b) => Number(priorityIds.has(b)) - Number(priorityIds.has(a)));
  return pageByOffset(paging, async (range) => {
    const json = await readMemberPage({ serviceId, sortedIds, role: role ?? null, ...range });
    return (JSON.parse(json) as { items: MemberRow[] }).items;
  });
}
