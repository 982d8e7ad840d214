import { GROUP_TOOLS, type FeedTool, type GroupKind, type Tool } from '@dagsro/contract';
import { jsonRows, preparedRead } from '../database/preparedRead';
import { buildUnreadMessagesSql, buildUnreadSql } from './readMarkers';

/** Counts the rows of `unreadSql` for each row of the `service` CTE that has `tool` enabled. */
function buildCountSql(tool: Tool, unreadSql: string): string {
  return `
    SELECT service.id AS "serviceId", '${tool}' AS tool, count(*), max(unread.sequence) AS "latestSequence"
    FROM service, LATERAL (${unreadSql}) unread
    WHERE '${tool}' = ANY (service.enabled_tools) GROUP BY service.id`;
}

function buildGroupCountSql(kind: GroupKind): string {
  return buildCountSql(
    GROUP_TOOLS[kind],
    `SELECT NULL::bigint AS sequence FROM groups g, LATERAL (${buildUnreadMessagesSql('g.id')}) message
     WHERE g.service_id = service.id AND g.kind = '${kind}' AND g.id = ANY ((SELECT app.member_group_ids())::uuid[])`,
  );
}

function buildFeedCountSql(tool: FeedTool, table: string, condition: string): string {
  return buildCountSql(
    tool,
    buildUnreadSql({
      targetType: tool,
      targetId: 'service.id',
      table,
      condition: `service_id = service.id AND ${condition}`,
    }),
  );
}

const COUNT_QUERIES = [
  buildGroupCountSql('community'),
  buildGroupCountSql('relatives'),
  buildFeedCountSql('news', 'news_posts', 'author_id <> (SELECT app.me())'),
  buildFeedCountSql('gallery', 'media_items', 'album_id IS NOT NULL AND uploader_id <> (SELECT app.me())'),
  buildFeedCountSql('archive', 'media_items', 'album_id IS NULL AND uploader_id <> (SELECT app.me())'),
];

export const readUnreadCounts = preparedRead(
  'unread_counts',
  { serviceIds: 'uuid[]' },
  ({ serviceIds }) => `
    WITH service AS (SELECT id, enabled_tools FROM services WHERE id = ANY (${serviceIds}))
    SELECT ${jsonRows(COUNT_QUERIES.join(' UNION ALL '))} AS items`,
  { preferIndexOrder: true },
);
