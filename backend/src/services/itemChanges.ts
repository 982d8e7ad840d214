import { addDays, type ChangeKind, type ItemState } from '@dagsro/contract';
import { now } from '../database/work';
import type { ItemChange } from '../models/PlanChange';
import { todayIn } from './localTime';

const TOLD_DAYS = 7;

/** The most significant difference that a citizen would notice, if there is one. */
export function getChangeKind({ before, after }: Pick<ItemChange, 'before' | 'after'>): ChangeKind | null {
  if (!before) return after && (after.cancelled ? 'cancelled' : 'added');
  if (!after) return 'removed';
  if (before.cancelled !== after.cancelled) return after.cancelled ? 'cancelled' : 'restored';
  if (after.cancelled) return null;
  if (before.date !== after.date || before.startsAt !== after.startsAt || before.endsAt !== after.endsAt)
    return 'moved';
  if (before.companion?.id !== after.companion?.id) return 'companion';
  return before.title !== after.title || before.place !== after.place ? 'changed' : null;
}

function isInComingWeek(state: ItemState | null, timeZone: string): boolean {
  if (!state || state.date > addDays(todayIn(timeZone), TOLD_DAYS)) return false;
  return state.endsAt ? new Date(state.endsAt) > now() : state.date >= todayIn(timeZone);
}

function getSortKey({ before, after }: ItemChange): string {
  const state = after ?? before;
  return `${state?.date} ${state?.startsAt ?? 'any time'}`;
}

/** Adds `changes` to the `unseen` ones that are not past, keeping each item's earliest `before` state. */
export function mergeChanges(unseen: ItemChange[], changes: ItemChange[], timeZone: string): ItemChange[] {
  const isCurrent = ({ before, after }: ItemChange) =>
    [before, after].some((state) => state && state.date >= todayIn(timeZone));
  const byItem = new Map(unseen.filter(isCurrent).map((change) => [change.itemId, change]));
  for (const change of changes) {
    const earlier = byItem.get(change.itemId);
    if (earlier) byItem.set(change.itemId, { ...change, before: earlier.before });
    else if (isInComingWeek(change.before, timeZone) || isInComingWeek(change.after, timeZone))
      byItem.set(change.itemId, change);
  }
  return [...byItem.values()]
    .filter(getChangeKind)
    .sort((a, b) => getSortKey(a).localeCompare(getSortKey(b)));
}

/** The change that represents `items`: the first one. A removal together with an addition is a move. */
export function summarizeChanges(items: ItemChange[]) {
  const [first] = items;
  if (!first) return null;
  const before = first.before ?? items.find(({ after }) => !after)?.before ?? null;
  const arriving = first.after ? first : (items.find(({ before }) => !before) ?? first);
  const kind = getChangeKind({ before, after: arriving.after });
  return kind && { ...arriving, before, kind };
}
