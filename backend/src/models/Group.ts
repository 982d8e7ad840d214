import type { GroupKind } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { INTEGER, primaryId, Table, TEXT, UUID } from './Table';

export class Group extends Table<Group> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare kind: GroupKind;
  declare name: string | null;
  declare citizenId: string | null;
  declare version: CreationOptional<number>;

  static override table = 'groups';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    kind: TEXT,
    name: TEXT,
    citizenId: UUID,
    version: INTEGER,
  };
}
