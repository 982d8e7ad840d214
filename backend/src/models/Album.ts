import type { ServiceVisibility } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { INTEGER, primaryId, sequence, stamp, Table, TEXT, UUID } from './Table';

export class Album extends Table<Album> {
  declare id: CreationOptional<string>;
  declare sequence: CreationOptional<number>;
  declare serviceId: string;
  declare title: string;
  declare visibility: ServiceVisibility;
  declare version: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;

  static override table = 'albums';
  static override columns = {
    id: primaryId(),
    sequence: sequence(),
    serviceId: UUID,
    title: TEXT,
    visibility: TEXT,
    version: INTEGER,
    createdAt: stamp(),
  };
}
