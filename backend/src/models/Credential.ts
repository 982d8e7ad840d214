import { keyPart, Table, TEXT } from './Table';

export class Credential extends Table<Credential> {
  declare userId: string;
  declare passwordHash: string;

  static override table = 'credentials';
  static override columns = { userId: keyPart(), passwordHash: TEXT };
}
