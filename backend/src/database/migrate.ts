import { runMigrations } from 'graphile-worker';
import type { Pool, PoolClient } from 'pg';
import { Umzug } from 'umzug';
import { SettingError } from '../config/settings';
import { jobLogger } from '../jobs/jobLogger';
import { migrations } from '../migrations';
import type { Log } from '../runtime';
import { setUpRestrictedRole } from './restrictedRole';

/**
 * Brings the database up to date in one transaction, and resolves to the restricted role's quoted name.
 * Servers that start together take turns.
 */
export async function migrate(pool: Pool, log: Log): Promise<string> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingError(`DATABASE_URL is wrong or PostgreSQL is down: ${error.message || error.code}`);
  });
  try {
    await client.query(`BEGIN; SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
    await runMigrations({ pgPool: pool, logger: jobLogger(log) });
    await applyPending(client);
    const role = await setUpRestrictedRole(client);
    await client.query('COMMIT');
    return role;
  } finally {
    // Closing the connection rolls back whatever a failure left.
    client.release(true);
  }
}

async function applyPending(client: PoolClient): Promise<void> {
  await client.query(`
    CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY);
    ALTER TABLE migrations ENABLE ROW LEVEL SECURITY`);
  const { rows } = await client.query<{ name: string }>('SELECT name FROM migrations');
  const executed = rows.map(({ name }) => name);
  if (executed.some((name) => !(name in migrations))) {
    throw new SettingError(
      'DATABASE_URL names a database that a newer Dagsro has upgraded: run that version',
    );
  }
  await new Umzug({
    logger: undefined,
    migrations: Object.entries(migrations).map(([name, sql]) => ({ name, up: () => client.query(sql) })),
    storage: {
      executed: () => Promise.resolve(executed),
      logMigration: async ({ name }) =>
        void (await client.query('INSERT INTO migrations VALUES ($1)', [name])),
      unlogMigration: () => Promise.reject(new Error('Migrations only go forward')),
    },
  }).up();
}
