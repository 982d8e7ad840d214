import { MAX_UNREAD_COUNT, type FeedTool } from '@dagsro/contract';
import { now, select } from '../database/work';
import { announce } from '../sockets/announce';

type TargetType = FeedTool | 'group';

interface ReadMarker {
  serviceId: string;
  userId: string;
  targetType: TargetType;
  targetId: string;
  through: number;
}

/** A marker never moves backwards, so requests from several devices can arrive in any order. */
export async function advanceReadMarker(marker: ReadMarker): Promise<void> {
  const changedRows = await select(
    `INSERT INTO read_markers (user_id, target_type, target_id, service_id, read_through, read_at)
     VALUES ($userId, $targetType, $targetId, $serviceId, $through, $now)
     ON CONFLICT (user_id, target_type, target_id) DO UPDATE SET read_through = $through, read_at = $now
     WHERE read_markers.read_through < $through
     RETURNING target_id`,
    { ...marker, now: now() },
  );
  if (changedRows.length > 0)
    announce('readMarkers', [marker.targetId], { serviceId: marker.serviceId, userIds: [marker.userId] });
}

const CALLER_ID_SQL = '(SELECT app.me())';

interface UnreadSource {
  targetType: TargetType;
  /** An SQL expression for the marker's `target_id`. */
  targetId: string;
  table: string;
  /** An SQL condition for the rows of `table` that count. Row rules remove those that the caller cannot read. */
  condition: string;
}

/** SQL for the `sequence` of the newest rows after the read marker of `readerIdSql`, at most MAX_UNREAD_COUNT. */
export function buildUnreadSql(
  { targetType, targetId, table, condition }: UnreadSource,
  readerIdSql = CALLER_ID_SQL,
): string {
  return `
    SELECT sequence FROM ${table}
    WHERE ${condition} AND sequence > coalesce((
      SELECT read_through FROM read_markers
      WHERE (user_id, target_type, target_id) = (${readerIdSql}, '${targetType}', ${targetId})), 0)
    ORDER BY sequence DESC LIMIT ${MAX_UNREAD_COUNT}`;
}

export function buildUnreadMessagesSql(groupIdSql: string, readerIdSql = CALLER_ID_SQL): string {
  const condition = `group_id = ${groupIdSql} AND deleted_at IS NULL AND sender_id <> ${readerIdSql}`;
  return buildUnreadSql(
    { targetType: 'group', targetId: groupIdSql, table: 'messages', condition },
    readerIdSql,
  );
}
