import type { CountFilter } from '../../../store/overviewView';
import type { Entry } from './entries';
import { matchesCountFilter } from './filters';

/**
 * Where a row renders within its group. `closed` is the collapsible section of closed tasks and ended
 * appointments. A `reopened` row stays in that section while it is expanded, and is otherwise listed.
 */
type Placement = 'listed' | 'closed' | 'reopened';

/** By entry id. An entry without a placement is not rendered. */
export type Placements = ReadonlyMap<string, Placement>;

const isClosed = (entry: Entry) =>
  entry.kind === 'task' ? entry.status !== 'open' : entry.state === 'ended';

/**
 * Adds placements for new entries and keeps the existing ones, so a row stays in position after it is ticked
 * or stops matching `countFilter`. Returns `previous` itself if nothing changed.
 */
export function updatePlacements(
  previous: Placements,
  entries: Entry[],
  countFilter: CountFilter | null,
  userId: string,
): Placements {
  const changes: [string, Placement][] = [];
  for (const entry of entries) {
    const placement = previous.get(entry.id);
    if (placement === 'closed' && !isClosed(entry)) changes.push([entry.id, 'reopened']);
    if (placement) continue;
    if (!countFilter) changes.push([entry.id, isClosed(entry) ? 'closed' : 'listed']);
    else if (matchesCountFilter(entry, countFilter, userId)) changes.push([entry.id, 'listed']);
  }
  return changes.length === 0 ? previous : new Map([...previous, ...changes]);
}
