import { randomBytes } from 'node:crypto';
import { databaseUrl, dropDatabase, onServer } from '../../../dev/support/databases';
import { openLibraryPool } from '../../src/database/connection';
import { migrate } from '../../src/database/migrate';

const uniqueName = () => `dagsro_test_${randomBytes(6).toString('hex')}`;

/**
 * Before a run: migrates one database, which each test server then copies. Its owner is an ordinary role, since
 * a superuser would hide mistakes in the row rules' set-up.
 */
export default async function setUp() {
  const name = uniqueName();
  const url = Object.assign(new URL(databaseUrl(name)), {
    username: name,
    password: randomBytes(16).toString('hex'),
  });
  await onServer(`CREATE ROLE ${name} LOGIN CREATEROLE PASSWORD '${url.password}' ROLE CURRENT_USER`);
  await onServer(`CREATE DATABASE ${name} OWNER ${name}`);
  const pool = openLibraryPool(url.href, console);
  await migrate(pool, console).finally(() => pool.end());
  process.env.TEMPLATE_DATABASE_URL = url.href;

  return async () => {
    const { rows } = await onServer('SELECT datname FROM pg_database WHERE datdba = $1::regrole', [name]);
    for (const { datname } of rows) await dropDatabase(datname);
    await onServer(`DROP ROLE ${name}_restricted, ${name}`);
  };
}

/** A migrated database of the test's own, or with `empty` one that has nothing in it. */
export async function createTestDatabase({ empty = false } = {}) {
  const url = new URL(process.env.TEMPLATE_DATABASE_URL);
  const name = uniqueName();
  await onServer(
    `CREATE DATABASE ${name} OWNER ${url.username} TEMPLATE ${empty ? 'template0' : url.username}`,
  );
  url.pathname = name;
  return { url: url.href, name, drop: () => dropDatabase(name) };
}
