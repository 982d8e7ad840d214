// A citizen must never meet a silent change. Whatever staff do to the coming week goes through here.
import { addDays, latest, type ChangeKind, type ChangeReach, type ItemState } from '@dagsro/contract';
import type { Place } from '../caller';
import { asSystem, now, work } from '../database/work';
import { PlanChange } from '../models';
import type { ItemChange } from '../models/PlanChange';
import { announce } from '../sockets/announce';
import { endOfDay, todayIn } from './localTime';
import { notify, settleNotification } from './notifications';
import { findMembers } from './people';

const TOLD_DAYS = 7;

export const lastToldDate = (timeZone: string) => addDays(todayIn(timeZone), TOLD_DAYS);

/** What one notice is about: an item, a series or a copied day, by its id. */
export interface Subject {
  key: string;
  reach: ChangeReach;
}

/** The weightiest difference that a citizen would notice, if there is one. */
function kindOf({ before, after }: Pick<ItemChange, 'before' | 'after'>): ChangeKind | null {
  if (!before) return after && (after.cancelled ? 'cancelled' : 'added');
  if (!after) return 'removed';
  if (before.cancelled !== after.cancelled) return after.cancelled ? 'cancelled' : 'restored';
  if (after.cancelled) return null;
  if (before.date !== after.date || before.startsAt !== after.startsAt || before.endsAt !== after.endsAt)
    return 'moved';
  if (before.companion?.id !== after.companion?.id) return 'companion';
  return before.title !== after.title || before.place !== after.place ? 'changed' : null;
}

function isComing(state: ItemState | null, timeZone: string): boolean {
  if (!state || state.date > lastToldDate(timeZone)) return false;
  return state.endsAt ? new Date(state.endsAt) > now() : state.date >= todayIn(timeZone);
}

function orderOf({ before, after }: ItemChange): string {
  const state = after ?? before;
  return `${state?.date} ${state?.startsAt ?? 'any time'}`;
}

/** Adds to what is still unseen, keeping each item's state from before its first edit. */
function merge(unseen: ItemChange[], changes: ItemChange[], timeZone: string): ItemChange[] {
  const byItem = new Map(unseen.map((change) => [change.itemId, change]));
  for (const change of changes) {
    const earlier = byItem.get(change.itemId);
    if (earlier) byItem.set(change.itemId, { ...change, before: earlier.before });
    else if (isComing(change.before, timeZone) || isComing(change.after, timeZone))
      byItem.set(change.itemId, change);
  }
  return [...byItem.values()].filter(kindOf).sort((a, b) => orderOf(a).localeCompare(orderOf(b)));
}

/** The first item speaks for all. Where a series leaves some days and takes others, that is a move. */
function sumUp(items: ItemChange[]) {
  const [first] = items;
  if (!first) return null;
  const before = first.before ?? items.find(({ after }) => !after)?.before ?? null;
  const arriving = first.after ? first : (items.find(({ before }) => !before) ?? first);
  const kind = kindOf({ before, after: arriving.after });
  return kind && { ...arriving, before, kind };
}

/** Citizens with equal `unseenItems` get equal notices, which are written in one batch. */
interface RecipientGroup {
  citizenIds: string[];
  unseenItems: ItemChange[];
}

/** Locks the unseen changes of `citizenIds` about `key`, and groups the citizens by their content. */
async function groupRecipients(
  serviceId: string,
  citizenIds: string[],
  key: string,
): Promise<RecipientGroup[]> {
  const unseenChanges = await PlanChange.findAll({
    where: { serviceId, citizenId: citizenIds, key, seenAt: null },
    order: ['id'],
    lock: true,
  });
  const groups = new Map<string, RecipientGroup>();
  for (const citizenId of citizenIds) {
    const unseenItems = unseenChanges.find((change) => change.citizenId === citizenId)?.items ?? [];
    const groupKey = JSON.stringify(unseenItems);
    const group = groups.get(groupKey) ?? { citizenIds: [], unseenItems };
    group.citizenIds.push(citizenId);
    groups.set(groupKey, group);
  }
  return [...groups.values()];
}

async function tellGroup(
  { serviceId, timeZone }: Place,
  { citizenIds, unseenItems }: RecipientGroup,
  { key, reach }: Subject,
  changes: ItemChange[],
): Promise<void> {
  const isCurrent = ({ before, after }: ItemChange) =>
    [before, after].some((state) => state && state.date >= todayIn(timeZone));
  const items = merge(unseenItems.filter(isCurrent), changes, timeZone);
  const summary = sumUp(items);
  if (unseenItems.length === 0 && !summary) return;

  await PlanChange.destroy({ where: { serviceId, citizenId: citizenIds, key, seenAt: null } });
  announce('planChanges', [key], { serviceId, roles: ['staff'], userIds: citizenIds });
  const state = summary?.after ?? summary?.before;
  if (!summary || !state) {
    for (const userId of citizenIds) await settleNotification({ serviceId, userId, key }, 'withdrawn');
    return;
  }

  const lastDate = latest(
    state.date,
    ...items.flatMap(({ before, after }) => [before?.date, after?.date]),
    todayIn(timeZone),
  );
  const count = items.length;
  const expiresAt = endOfDay(lastDate, timeZone);
  const notice = { serviceId, key, reach, items, count, expiresAt, ...summary };
  // The notice keeps a deleted item's photo, which by now the caller cannot read.
  await asSystem(() => PlanChange.bulkCreate(citizenIds.map((citizenId) => ({ ...notice, citizenId }))));
  await notify(citizenIds, {
    serviceId,
    kind: 'planChanged',
    params: { title: state.title, date: state.date, change: summary.kind, itemType: summary.itemType, count },
    targetId: summary.itemId,
    key,
  });
}

/** Leaves each citizen among these people one notice about the subject, or none if it is back as they knew it. */
export async function tellChanges(
  place: Place,
  userIds: string[],
  subject: Subject,
  changes: ItemChange[],
): Promise<void> {
  const others = userIds.filter((userId) => userId !== work().caller?.userId);
  const citizens = await findMembers({ serviceId: place.serviceId, userId: others, role: 'citizen' });
  if (citizens.length === 0) return;
  const citizenIds = citizens.map(({ userId }) => userId);
  for (const group of await groupRecipients(place.serviceId, citizenIds, subject.key))
    await tellGroup(place, group, subject, changes);
}

/** Marks `change` and its notification as seen. `userId` is the citizen, or the staff member who told them. */
export async function markChangeSeen(change: PlanChange, userId: string): Promise<void> {
  const { serviceId, citizenId, key } = change;
  await change.update({ seenAt: now(), toldBy: userId === citizenId ? null : userId });
  await settleNotification({ serviceId, userId: citizenId, key }, 'read');
  announce('planChanges', [key], { serviceId, roles: ['staff'], userIds: [citizenId] });
}
