import type { CreationOptional } from 'sequelize';
import { DATEONLY, INSTANT, INTEGER, primaryId, Table, UUID } from './Table';

export class Shift extends Table<Shift> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare departmentId: string | null;
  declare staffUserId: string;
  declare date: string;
  declare lastDate: string;
  declare startsAt: Date;
  declare endsAt: Date;
  declare version: CreationOptional<number>;

  static override table = 'shifts';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    departmentId: UUID,
    staffUserId: UUID,
    date: DATEONLY,
    lastDate: DATEONLY,
    startsAt: INSTANT,
    endsAt: INSTANT,
    version: INTEGER,
  };
}
