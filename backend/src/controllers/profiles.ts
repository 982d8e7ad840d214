import { alphabetical, searchFor, type api, type Member } from '@dagsro/contract';
import { pageByOffset } from '../database/rows';
import { select } from '../database/work';
import type { Controller } from '../routes/controller';

export const profiles: Controller<typeof api.profiles> = {
  async people({ serviceId, role = null, search, ...paging }, access) {
    const members = await select<Member>(
      `SELECT u.id, display_name AS "displayName", photo_path AS "photoPath", role, job_title AS "jobTitle",
         ARRAY(SELECT department_id::text FROM member_departments d
               WHERE (d.service_id, d.user_id) = (m.service_id, m.user_id)) AS "departmentIds"
       FROM memberships m JOIN users u ON u.id = m.user_id
       WHERE service_id = $serviceId AND role = coalesce($role, role)`,
      { serviceId, role },
    );
    const matches = searchFor(search);
    const compare = alphabetical(access.to(serviceId).language);
    const sorted = members
      .filter(({ displayName }) => matches(displayName))
      .sort((a, b) => compare(a.displayName, b.displayName) || compare(a.id, b.id));
    return pageByOffset(paging, ({ offset, limit }) => sorted.slice(offset, offset + limit));
  },
};
