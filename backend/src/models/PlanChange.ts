import type { ChangeKind, ChangeReach, ItemState, ItemType } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { INSTANT, INTEGER, JSONB, primaryId, sequence, stamp, Table, TEXT, UUID } from './Table';

/** Null stands for an item that is not on the day. */
export interface ItemChange {
  itemType: ItemType;
  itemId: string;
  before: ItemState | null;
  after: ItemState | null;
}

export class PlanChange extends Table<PlanChange> {
  declare id: CreationOptional<string>;
  declare sequence: CreationOptional<number>;
  declare serviceId: string;
  declare citizenId: string;
  declare key: string;
  declare reach: ChangeReach;
  declare items: ItemChange[];
  declare kind: ChangeKind;
  declare itemType: ItemType;
  declare itemId: string;
  declare count: number;
  declare before: ItemState | null;
  declare after: ItemState | null;
  declare createdAt: CreationOptional<Date>;
  declare expiresAt: Date;
  declare seenAt: Date | null;
  declare toldBy: string | null;

  static override table = 'plan_changes';
  static override columns = {
    id: primaryId(),
    sequence: sequence(),
    serviceId: UUID,
    citizenId: UUID,
    key: UUID,
    reach: TEXT,
    items: JSONB,
    kind: TEXT,
    itemType: TEXT,
    itemId: UUID,
    count: INTEGER,
    before: JSONB,
    after: JSONB,
    createdAt: stamp(),
    expiresAt: INSTANT,
    seenAt: INSTANT,
    toldBy: UUID,
  };
}
