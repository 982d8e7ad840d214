import type { CreationOptional } from 'sequelize';
import { BOOLEAN, keyPart, Table, TEXT } from './Table';

export class Account extends Table<Account> {
  declare userId: string;
  declare email: string;
  declare mustChangePassword: CreationOptional<boolean>;

  static override table = 'accounts';
  static override columns = { userId: keyPart(), email: TEXT, mustChangePassword: BOOLEAN };
}
