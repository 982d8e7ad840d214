import type { Role } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { BOOLEAN, INSTANT, INTEGER, primaryId, Table, TEXT, UUID } from './Table';

export class Membership extends Table<Membership> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare userId: string;
  declare role: Role;
  declare isAdmin: CreationOptional<boolean>;
  declare jobTitle: string | null;
  declare endsAt: Date | null;
  declare isOffboarded: CreationOptional<boolean>;
  declare version: CreationOptional<number>;

  static override table = 'memberships';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    userId: UUID,
    role: TEXT,
    isAdmin: BOOLEAN,
    jobTitle: TEXT,
    endsAt: INSTANT,
    isOffboarded: BOOLEAN,
    version: INTEGER,
  };
}
