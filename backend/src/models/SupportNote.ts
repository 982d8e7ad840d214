import { INSTANT, INTEGER, keyPart, Table, TEXT } from './Table';

export class SupportNote extends Table<SupportNote> {
  declare serviceId: string;
  declare citizenId: string;
  declare body: string;
  declare version: number;
  declare updatedAt: Date;
  declare updatedByName: string;

  static override table = 'support_notes';
  static override columns = {
    serviceId: keyPart(),
    citizenId: keyPart(),
    body: TEXT,
    version: INTEGER,
    updatedAt: INSTANT,
    updatedByName: TEXT,
  };
}
