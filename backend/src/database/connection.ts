import pg from 'pg';
import { Sequelize } from 'sequelize';
import { loggable } from '../faults';
import * as models from '../models';
import type { Log } from '../runtime';
import { prepareStatementsSql } from './preparedRead';
import { transactionNamespace } from './work';

export function openLibraryPool(connectionString: string, log: Log, maxConnections = 5): pg.Pool {
  const pool = new pg.Pool({ connectionString, max: maxConnections, connectionTimeoutMillis: 10_000 });
  const report = (error: Error) => log.error('A database connection was lost', loggable(error));
  // Without listeners, a lost connection would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}

/** Owners and superusers skip row rules, so every connection drops to the restricted role as it opens. */
export function connectRestricted(databaseUrl: string, role: string): Sequelize {
  Sequelize.useCLS(transactionNamespace);
  const sequelize = new Sequelize(databaseUrl, {
    dialectModule: pg,
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: 10, idle: 60_000, acquire: 10_000 },
    retry: { max: 0 },
    hooks: {
      async afterConnect(connection) {
        // Compiling a query takes PostgreSQL longer than any of ours takes to run.
        await (connection as pg.Client).query(`SET ROLE ${role}; SET jit = off; ${prepareStatementsSql()}`);
      },
    },
  });
  for (const model of Object.values(models)) model.connect(sequelize);
  return sequelize;
}
