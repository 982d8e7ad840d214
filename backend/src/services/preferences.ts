import { DEFAULT_PREFERENCES, type Preferences } from '@dagsro/contract';
import { Preference } from '../models';

export async function preferencesOf(userId: string): Promise<Preferences> {
  return { ...DEFAULT_PREFERENCES, ...(await Preference.findByPk(userId))?.chosen };
}
