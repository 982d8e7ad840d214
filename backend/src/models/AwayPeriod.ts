import type { CreationOptional } from 'sequelize';
import { DATEONLY, INTEGER, primaryId, Table, UUID } from './Table';

export class AwayPeriod extends Table<AwayPeriod> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare citizenId: string;
  declare from: string;
  declare to: string;
  declare version: CreationOptional<number>;

  static override table = 'away_periods';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    citizenId: UUID,
    from: { type: DATEONLY, field: 'from_date' },
    to: { type: DATEONLY, field: 'to_date' },
    version: INTEGER,
  };
}
