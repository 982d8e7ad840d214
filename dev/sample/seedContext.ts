import type { Actor, World } from '../support/world';
import type { PersonKey } from './people';

/** The argument of each seeder. Seeders create their data through the API, as the sample people. */
export interface SeedContext {
  world: World;
  people: Record<PersonKey, Actor>;
  today: string;
  /** Runs `step` unless an earlier run recorded `name`, so user edits and deletions survive a restart. */
  runOnce(name: string, step: () => Promise<unknown>): Promise<void>;
  /** Sets the server's clock until the current step ends. Returns false, and does nothing, for a future time. */
  setPastTime(date: string, time: string): boolean;
}
