import type { Repeat, Weekday } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { DATEONLY, INTEGER, JSONB, primaryId, Table, TEXT, TEXTS, UUID } from './Table';

export class Series extends Table<Series> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare itemType: 'appointment' | 'task';
  declare freq: Repeat['freq'];
  declare interval: number;
  declare weekdays: Weekday[] | null;
  declare startDate: string;
  declare until: string | null;
  declare template: object;
  declare subjectId: string | null;
  declare helperId: string | null;

  static override table = 'series';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    itemType: TEXT,
    freq: TEXT,
    interval: INTEGER,
    weekdays: TEXTS,
    startDate: DATEONLY,
    until: DATEONLY,
    template: JSONB,
    subjectId: UUID,
    helperId: UUID,
  };
}
