// The sign-up logic of meals and activities.
import { type ItemState, type Topic } from '@dagsro/contract';
import type { Model, ModelStatic } from 'sequelize';
import type { Standing } from '../../caller';
import { asSystem, now } from '../../database/work';
import { ActivitySignup, MealSignup, PlanChange } from '../../models';
import { Refusal } from '../../refusal';
import { announce } from '../../sockets/announce';
import { requireMembers } from '../people';
import { markChangeSeen, tellChanges } from '../toldChanges';

/** A meal or an activity, reduced to what sign-ups depend on. */
export interface SignupItem {
  type: 'meal' | 'activity';
  id: string;
  deadline: Date;
  capacity: number | null;
  state: ItemState;
}

interface SignupTable {
  model: ModelStatic<Model & { userId: string }>;
  foreignKey: string;
  topic: Topic;
}

const SIGNUP_TABLES: Record<SignupItem['type'], SignupTable> = {
  meal: { model: MealSignup, foreignKey: 'mealId', topic: 'meals' },
  activity: { model: ActivitySignup, foreignKey: 'activityId', topic: 'activities' },
};

/** Under a citizen's row rules, the result holds at most their own id. */
export async function findSignedUpUserIds(item: SignupItem): Promise<string[]> {
  const { model, foreignKey } = SIGNUP_TABLES[item.type];
  const signups = await model.findAll({
    where: { [foreignKey]: item.id },
    attributes: ['userId'],
    raw: true,
  });
  return signups.map(({ userId }) => userId);
}

export function announceItem({ serviceId }: Standing, { type, id }: Pick<SignupItem, 'type' | 'id'>): void {
  announce(SIGNUP_TABLES[type].topic, [id], { serviceId, roles: ['citizen', 'staff'] });
}

/** Records a told change for the citizens in `userIds`. A null state means that the item is not on their day. */
function tellItemChange(
  membership: Standing,
  { type, id }: SignupItem,
  userIds: string[],
  states: { before: ItemState | null; after: ItemState | null },
): Promise<void> {
  const change = { itemType: type, itemId: id, ...states };
  return tellChanges(membership, userIds, { key: id, reach: 'item' }, [change]);
}

/** Announces an edit and tells the signed-up citizens. For a deletion, call it first, with `after` null. */
export async function publishChange(
  membership: Standing,
  before: SignupItem,
  after: SignupItem | null,
): Promise<void> {
  announceItem(membership, before);
  const userIds = await findSignedUpUserIds(before);
  await tellItemChange(membership, before, userIds, { before: before.state, after: after?.state ?? null });
}

async function requireFreeSpot(item: SignupItem): Promise<void> {
  if (item.capacity === null) return;
  const signedUpUserIds = await asSystem(() => findSignedUpUserIds(item));
  if (signedUpUserIds.length >= item.capacity) throw new Refusal('FULL');
}

/** A citizen's own sign-up or withdrawal supersedes an unseen told change about the item. */
async function dismissUnseenChange(item: SignupItem, citizenId: string): Promise<void> {
  const change = await PlanChange.findOne({ where: { citizenId, key: item.id, seenAt: null } });
  if (change) await markChangeSeen(change, citizenId);
}

/** Signs `userId` up or withdraws them. It is idempotent. The transaction must hold the lock on `item`. */
export async function setSignup(
  membership: Standing,
  item: SignupItem,
  { callerId, userId = callerId, signedUp }: { callerId: string; userId?: string; signedUp: boolean },
): Promise<void> {
  const { serviceId, role } = membership;
  if (userId !== callerId) {
    if (role !== 'staff') throw new Refusal('FORBIDDEN');
    await requireMembers(serviceId, ['citizen'], { userId });
  }

  const { model, foreignKey } = SIGNUP_TABLES[item.type];
  const primaryKey = { [foreignKey]: item.id, userId };
  const wasSignedUp = (await model.count({ where: primaryKey })) > 0;
  if (signedUp === wasSignedUp) return;
  if (now() >= item.deadline) throw new Refusal('CLOSED');

  if (signedUp) {
    await requireFreeSpot(item);
    await model.create({ ...primaryKey, serviceId });
  } else {
    await model.destroy({ where: primaryKey });
  }

  announceItem(membership, item);
  if (userId === callerId) return dismissUnseenChange(item, userId);
  const states = signedUp ? { before: null, after: item.state } : { before: item.state, after: null };
  await tellItemChange(membership, item, [userId], states);
}
