import type { Allergen } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { DATEONLY, INSTANT, INTEGER, primaryId, Table, TEXT, TEXTS, UUID } from './Table';

export class Meal extends Table<Meal> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare name: string;
  declare picture: string;
  declare description: string | null;
  declare allergens: CreationOptional<Allergen[]>;
  declare date: string;
  declare servedAt: Date;
  declare signupDeadline: Date;
  declare version: CreationOptional<number>;

  static override table = 'meals';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    name: TEXT,
    picture: TEXT,
    description: TEXT,
    allergens: TEXTS,
    date: DATEONLY,
    servedAt: INSTANT,
    signupDeadline: INSTANT,
    version: INTEGER,
  };
}
