import { dateIn } from '@dagsro/contract';
import type { Pool } from 'pg';
import { startServer } from '../../backend/src/app';
import type { Parts } from '../../backend/src/runtime';
import { instantAt } from '../../backend/src/services/localTime';
import { endSignIns } from '../../backend/src/services/signIns';
import { movableClock } from '../support/movableClock';
import { openWorld } from '../support/world';
import { seedCitizenPlans } from './citizenPlans';
import { seedDayTools } from './dayTools';
import { seedGroups } from './groups';
import { seedInvitations } from './invitations';
import { seedNews } from './news';
import { seedArchive } from './media/archive';
import { seedGallery } from './media/gallery';
import { SAMPLE_PASSWORD, SAMPLE_ZONE, seedPeople, signInAllPeople } from './people';
import { seedProfiles } from './profiles';
import type { SeedContext } from './seedContext';
import { seedStaffNotes } from './staffNotes';
import { seedStaffTasks } from './staffTasks';

const SEEDERS: ((context: SeedContext) => Promise<void>)[] = [
  seedProfiles,
  seedInvitations,
  seedDayTools,
  seedCitizenPlans,
  seedStaffTasks,
  seedStaffNotes,
  seedGroups,
  seedNews,
  seedGallery,
  seedArchive,
];

/** Seeders run by subject and not by time, but notifications are listed in sequence order. */
async function sortNotificationsByTime(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ id: string }>(
    'SELECT id FROM notifications ORDER BY created_at, sequence',
  );
  for (const { id } of rows)
    await pool.query('UPDATE notifications SET sequence = DEFAULT WHERE id = $1', [id]);
}

/** Adds the missing sample data around today, through a temporary server with a settable clock. */
export async function seedSampleData(parts: Parts): Promise<void> {
  const currentTime = parts.clock.now();
  const clock = movableClock(currentTime);
  const server = await startServer({ ...parts, clock }, { host: '127.0.0.1', port: 0 });
  const pool = server.runtime.libraryPool;
  const world = openWorld(server, SAMPLE_PASSWORD);
  await pool.query(
    'CREATE SCHEMA IF NOT EXISTS sample; CREATE TABLE IF NOT EXISTS sample.steps (name text PRIMARY KEY)',
  );

  const runOnce: SeedContext['runOnce'] = async (name, step) => {
    const { rowCount } = await pool.query('INSERT INTO sample.steps VALUES ($1) ON CONFLICT DO NOTHING', [
      name,
    ]);
    // User edits, such as a disabled tool, can make a step fail.
    if (rowCount)
      await step().catch((error: Error) => parts.log.error(`Seed step "${name}" failed: ${error.message}`));
    clock.set(currentTime);
  };

  const setPastTime: SeedContext['setPastTime'] = (date, time) => {
    const instant = instantAt(date, time, SAMPLE_ZONE);
    if (instant > currentTime) return false;
    clock.set(instant);
    return true;
  };

  await runOnce('people', () => seedPeople(world));
  const people = await signInAllPeople(world);
  const today = dateIn(currentTime, SAMPLE_ZONE);
  for (const seed of SEEDERS) await seed({ world, people, today, runOnce, setPastTime });
  await sortNotificationsByTime(pool);
  await world.system(() => endSignIns({ id: Object.values(people).map(({ signInId }) => signInId) }));
  await server.stop();
}
