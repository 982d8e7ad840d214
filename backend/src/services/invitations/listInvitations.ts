import type { api, Invitation, ParsedInputOf } from '@dagsro/contract';
import { isoText, jsonRows, preparedRead } from '../../database/preparedRead';
import { toPage } from '../../database/rows';

const readInvitations = preparedRead(
  'list_invitations',
  { serviceId: 'uuid', cursor: 'bigint', rowCount: 'bigint' },
  ({ serviceId, cursor, rowCount }) =>
    `SELECT ${jsonRows(`
      SELECT id, sequence, email, role, ${isoText('expires_at')} AS "expiresAt",
        CASE WHEN status = 'pending' AND expires_at <= app.now() THEN 'expired' ELSE status END AS status,
        (SELECT display_name FROM users WHERE users.id = citizen_id) AS "citizenName"
      FROM invitations WHERE service_id = ${serviceId} AND sequence < ${cursor}
      ORDER BY sequence DESC LIMIT ${rowCount}`)} AS rows`,
  { preferIndexOrder: true },
);

export async function listInvitations(input: ParsedInputOf<typeof api.invitations.list>) {
  const { serviceId, cursor = Number.MAX_SAFE_INTEGER, limit } = input;
  const json = await readInvitations({ serviceId, cursor, rowCount: limit + 1 });
  const { rows } = JSON.parse(json) as { rows: (Invitation & { sequence: number })[] };
  return toPage(rows, limit, (last) => last.sequence);
}
