import type { CreationOptional } from 'sequelize';
import { INTEGER, primaryId, Table, TEXT } from './Table';

export class User extends Table<User> {
  declare id: CreationOptional<string>;
  declare displayName: string;
  declare photoPath: string | null;
  declare about: string | null;
  declare version: CreationOptional<number>;

  static override table = 'users';
  static override columns = {
    id: primaryId(),
    displayName: TEXT,
    photoPath: TEXT,
    about: TEXT,
    version: INTEGER,
  };
}
