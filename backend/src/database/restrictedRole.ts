import pg from 'pg';
import { SettingError } from '../config/settings';
import { errorCode } from '../faults';

const INSUFFICIENT_PRIVILEGE = '42501';

/**
 * Makes sure of the role that requests run as, and returns its quoted name. It is named after the owner, so
 * that installations on one PostgreSQL server share nothing. Its rights are granted at every start, so a
 * restored backup needs none of its own; what it may do with them is up to the row rules.
 */
export async function setUpRestrictedRole(client: pg.PoolClient): Promise<string> {
  const { rows } = await client.query<{ owner: string }>('SELECT session_user AS owner');
  const owner = rows[0]?.owner ?? '';
  const name = `${owner}_restricted`;
  const role = pg.escapeIdentifier(name);
  const create = `CREATE ROLE ${role} NOLOGIN ROLE ${pg.escapeIdentifier(owner)}`;
  try {
    // Roles belong to the whole PostgreSQL server, so a start on another database can get there first.
    await client.query(`
      DO $$ BEGIN
        IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = ${pg.escapeLiteral(name)}) THEN ${create}; END IF;
      EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
      END $$;
      GRANT USAGE ON SCHEMA public, app TO ${role};
      GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO ${role};
      GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO ${role};
      SET LOCAL ROLE ${role}`);
  } catch (error) {
    if (errorCode(error) !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new SettingError(
      `DATABASE_URL names a user without its restricted role: as a superuser, run ${create}`,
    );
  }
  return role;
}
