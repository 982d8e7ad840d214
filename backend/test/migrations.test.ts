import { expect, onTestFinished, test } from 'vitest';
import { openLibraryPool } from '../src/database/connection';
import { migrate } from '../src/database/migrate';
import { migrations } from '../src/migrations';
import { createTestDatabase } from './support/templateDatabase';

async function openTestPool(options) {
  const database = await createTestDatabase(options);
  const pool = openLibraryPool(database.url, console);
  onTestFinished(async () => {
    await pool.end();
    await database.drop();
  });
  return pool;
}

test('two concurrent starts on an empty database apply each migration once', async () => {
  const pool = await openTestPool({ empty: true });
  await Promise.all([migrate(pool, console), migrate(pool, console)]);
  const { rows } = await pool.query('SELECT name FROM migrations ORDER BY name');
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(migrations));
});

test('a database that a newer version has migrated is refused', async () => {
  const pool = await openTestPool();
  await pool.query("INSERT INTO migrations VALUES ('999-newer')");
  await expect(migrate(pool, console)).rejects.toThrow('a newer Dagsro');
});
