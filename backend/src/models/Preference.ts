import type { Preferences } from '@dagsro/contract';
import { JSONB, keyPart, Table } from './Table';

export class Preference extends Table<Preference> {
  declare userId: string;
  declare chosen: Partial<Preferences>;

  static override table = 'preferences';
  static override columns = { userId: keyPart(), chosen: JSONB };
}
