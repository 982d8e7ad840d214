import { alphabetical } from '@dagsro/contract';
import type { Standing } from '../../caller';
import { asSystem, select } from '../../database/work';

interface MemberName {
  id: string;
  displayName: string;
}

/** Reading and collating every name costs more than serving a page, so each process caches the order. */
const cacheByServiceId = new Map<string, { namesRevision: string; names: MemberName[] }>();

/**
 * Everyone who has been a member of the service, in the alphabetical order of its language. This bypasses the
 * row rules, so use it only to order and search rows that are then read as the caller.
 */
export async function getSortedNames({
  serviceId,
  language,
  namesRevision,
}: Standing): Promise<MemberName[]> {
  const cached = cacheByServiceId.get(serviceId);
  if (cached?.namesRevision === namesRevision) return cached.names;

  const names = await asSystem(() =>
    select<MemberName>(
      `SELECT u.id, display_name AS "displayName"
       FROM memberships m JOIN users u ON u.id = m.user_id WHERE service_id = $serviceId`,
      { serviceId },
    ),
  );
  const compare = alphabetical(language);
  names.sort((a, b) => compare(a.displayName, b.displayName) || compare(a.id, b.id));
  cacheByServiceId.set(serviceId, { namesRevision, names });
  return names;
}
