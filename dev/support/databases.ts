import { userInfo } from 'node:os';
import pg from 'pg';

/** A database on the PostgreSQL server that DATABASE_URL names, or else on the local one. */
export function databaseUrl(name: string): string {
  const { DATABASE_URL, PGPORT = '5432', PGUSER = userInfo().username, PGPASSWORD = '' } = process.env;
  const url = new URL(DATABASE_URL || `postgres://127.0.0.1:${PGPORT}`);
  if (!DATABASE_URL) Object.assign(url, { username: PGUSER, password: PGPASSWORD });
  url.pathname = name;
  return url.href;
}

/** Runs a statement on the server itself, such as one that makes a database. */
export async function onServer(sql: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl('postgres'));
  try {
    await client.connect();
  } catch (cause) {
    const advice =
      'Start it, or set DATABASE_URL to an address such as postgres://user:password@127.0.0.1/dagsro';
    throw new Error(`Cannot connect to PostgreSQL (${(cause as Error).message}). ${advice}`, { cause });
  }
  return client.query(sql, values).finally(() => client.end());
}

export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await onServer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (!rowCount) await onServer(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
