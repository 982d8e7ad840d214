// A citizen must never meet a silent change. Whatever staff do to the coming week goes through here.
import { latest, type ChangeReach, type ItemType, type Tool } from '@dagsro/contract';
import { Op } from 'sequelize';
import type { Place } from '../caller';
import { asSystem, now, work } from '../database/work';
import { PlanChange } from '../models';
import type { ItemChange } from '../models/PlanChange';
import { announce } from '../sockets/announce';
import { getChangeKind, mergeChanges, summarizeChanges } from './itemChanges';
import { endOfDay, todayIn } from './localTime';
import { notify, settleNotification } from './notifications';
import { findMembers } from './people';

const ITEM_TOOLS: Record<ItemType, Tool> = {
  appointment: 'myDay',
  task: 'myDay',
  meal: 'meals',
  activity: 'activities',
  booking: 'booking',
};

/** What one notice is about: an item, a series or a copied day, by its id. */
interface Subject {
  key: string;
  reach: ChangeReach;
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
  const items = mergeChanges(unseenItems, changes, timeZone);
  const summary = summarizeChanges(items);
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
    tool: ITEM_TOOLS[summary.itemType],
    params: {
      title: state.title,
      picture: state.picture,
      date: state.date,
      change: summary.kind,
      itemType: summary.itemType,
      count,
    },
    targetId: summary.itemId,
    key,
  });
}

/**
 * An item can also be in the unseen notice of another subject, such as its series. If the notice of `subject`
 * will display the item, or the item is removed, it leaves that other notice. Returns `changes`, where each such
 * item has the `before` state that the citizen last saw.
 */
async function supersedeOtherNotices(
  service: Place,
  { citizenIds, unseenItems }: RecipientGroup,
  subject: Subject,
  changes: ItemChange[],
): Promise<ItemChange[]> {
  const [displayed] =
    subject.reach === 'item' ? changes : mergeChanges(unseenItems, changes, service.timeZone);
  const itemIds = changes
    .filter((change) => getChangeKind(change) && (change.itemId === displayed?.itemId || !change.after))
    .map(({ itemId }) => itemId);
  if (itemIds.length === 0) return changes;

  const otherNotices = await PlanChange.findAll({
    where: {
      serviceId: service.serviceId,
      citizenId: citizenIds,
      key: { [Op.ne]: subject.key },
      seenAt: null,
      [Op.or]: itemIds.map((itemId) => ({ items: { [Op.contains]: [{ itemId }] } })),
    },
    order: ['id'],
    lock: true,
  });
  const supersededItems: ItemChange[] = [];
  for (const notice of otherNotices) {
    const items = notice.items.filter(({ itemId }) => itemIds.includes(itemId));
    const reversals = items.map((item) => ({ ...item, after: item.before }));
    await tellGroup(
      service,
      { citizenIds: [notice.citizenId], unseenItems: notice.items },
      notice,
      reversals,
    );
    supersededItems.push(...items);
  }
  return changes.map((change) => {
    const superseded = supersededItems.find(({ itemId }) => itemId === change.itemId);
    return superseded ? { ...change, before: superseded.before } : change;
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
  for (const group of await groupRecipients(place.serviceId, citizenIds, subject.key)) {
    const combinedChanges = await supersedeOtherNotices(place, group, subject, changes);
    await tellGroup(place, group, subject, combinedChanges);
  }
}

/** Marks `change` and its notification as seen. `userId` is the citizen, or the staff member who told them. */
export async function markChangeSeen(change: PlanChange, userId: string): Promise<void> {
  const { serviceId, citizenId, key } = change;
  await change.update({ seenAt: now(), toldBy: userId === citizenId ? null : userId });
  await settleNotification({ serviceId, userId: citizenId, key }, 'read');
  announce('planChanges', [key], { serviceId, roles: ['staff'], userIds: [citizenId] });
}
