import type { CreationOptional } from 'sequelize';
import { INSTANT, INTEGER, primaryId, Table, TEXT, UUID } from './Table';

export class Resource extends Table<Resource> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare name: string;
  declare picture: string;
  declare slotMinutes: number;
  declare openFrom: string;
  declare openTo: string;
  declare maxPerUserPerWeek: number;
  declare version: CreationOptional<number>;
  declare deletedAt: Date | null;

  static override table = 'resources';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    name: TEXT,
    picture: TEXT,
    slotMinutes: INTEGER,
    openFrom: TEXT,
    openTo: TEXT,
    maxPerUserPerWeek: INTEGER,
    version: INTEGER,
    deletedAt: INSTANT,
  };
}
