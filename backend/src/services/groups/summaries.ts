import { alphabetical, type GroupKind, type GroupSummary } from '@dagsro/contract';
import type { Standing } from '../../caller';
import { isoText, jsonRows, preparedRead } from '../../database/preparedRead';
import { buildUnreadMessagesSql } from '../readMarkers';

const PREVIEW_LENGTH = 120;

const readSummaries = preparedRead(
  'group_summaries',
  { serviceId: 'uuid', kind: 'text' },
  ({ serviceId, kind }) => {
    const summaries = `
    SELECT g.id, g.service_id AS "serviceId", g.kind, is_member AS "isMember",
      coalesce(g.name, (SELECT display_name FROM users WHERE users.id = g.citizen_id)) AS name,
      (SELECT count(*) FROM (${buildUnreadMessagesSql('g.id')}) unread WHERE is_member) AS "unreadCount",
      (SELECT to_json(message) FROM (
        SELECT sender_id AS "senderId", sender_name AS "senderName", left(body, ${PREVIEW_LENGTH}) AS body,
          ${isoText('created_at')} AS "createdAt"
        FROM messages WHERE group_id = g.id AND deleted_at IS NULL
        ORDER BY sequence DESC LIMIT 1) message) AS "lastMessage"
    FROM groups g, LATERAL (SELECT g.id = ANY ((SELECT app.member_group_ids())::uuid[]) AS is_member) membership
    WHERE g.service_id = ${serviceId} AND g.kind = ${kind}`;
    return `SELECT ${jsonRows(summaries)} AS items`;
  },
  { preferIndexOrder: true },
);

const getLastActivity = ({ lastMessage }: GroupSummary) =>
  lastMessage ? Date.parse(lastMessage.createdAt) : 0;

/** The caller's own groups come first, then those they only moderate, each by latest message and then by name. */
export async function listGroupSummaries(
  { serviceId, language }: Standing,
  kind: GroupKind,
): Promise<GroupSummary[]> {
  const { items } = JSON.parse(await readSummaries({ serviceId, kind })) as { items: GroupSummary[] };
  const compare = alphabetical(language);
  return items.sort(
    (a, b) =>
      Number(b.isMember) - Number(a.isMember) ||
      getLastActivity(b) - getLastActivity(a) ||
      compare(a.name, b.name) ||
      compare(a.id, b.id),
  );
}
