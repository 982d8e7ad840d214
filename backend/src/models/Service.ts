import type { Language, Tool } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { DATEONLY, primaryId, Table, TEXT, TEXTS } from './Table';

export class Service extends Table<Service> {
  declare id: CreationOptional<string>;
  declare name: string;
  declare municipality: string;
  declare timeZone: string;
  declare language: Language;
  declare enabledTools: Tool[];
  declare plannedUntil: CreationOptional<string>;

  static override table = 'services';
  static override columns = {
    id: primaryId(),
    name: TEXT,
    municipality: TEXT,
    timeZone: TEXT,
    language: TEXT,
    enabledTools: TEXTS,
    plannedUntil: DATEONLY,
  };
}
