// A request or a job is one piece of work. It carries its caller, its moment and its transaction, so no
// query can forget them.
import { AsyncLocalStorage } from 'node:async_hooks';
import { QueryTypes, type Transaction } from 'sequelize';
import type { Caller } from '../caller';
import { loggable } from '../faults';
import type { Runtime } from '../runtime';

type Step = () => void | Promise<void>;

interface Work {
  runtime: Runtime;
  now: Date;
  /** Null before sign-in and in jobs, where the row rules show nothing. */
  caller: Caller | null;
  open?: { transaction: Transaction; afterCommit: Step[] };
  asSystem?: boolean;
}

const storage = new AsyncLocalStorage<Work>();

export function beginWork<Result>(runtime: Runtime, caller: Caller | null, run: () => Result): Result {
  return storage.run({ runtime, caller, now: runtime.clock.now() }, run);
}

export function work(): Work {
  const current = storage.getStore();
  if (!current) throw new Error('This must run inside beginWork');
  return current;
}

/** The handed-in clock's time when the work began. */
export const now = () => work().now;

/** The statement that puts the rest of a transaction under the caller's row rules. */
export function actAsCallerSql(): string {
  const { runtime, caller, now } = work();
  const signInId = caller ? runtime.sequelize.escape(caller.signInId) : 'NULL';
  return `SELECT app.act_as(${signInId}, '${now.toISOString()}')`;
}

async function inNewTransaction<Result>(asSystem: boolean, run: () => Promise<Result>): Promise<Result> {
  const current = work();
  const { sequelize, log } = current.runtime;
  const steps: Step[] = [];
  const result = await sequelize.transaction((transaction) =>
    storage.run({ ...current, asSystem, open: { transaction, afterCommit: steps } }, async () => {
      await sequelize.query(asSystem ? 'SET LOCAL ROLE NONE' : actAsCallerSql());
      return run();
    }),
  );
  // Sequelize's own afterCommit also fires when the commit fails.
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      log.error('A step after a commit failed', loggable(error));
    }
  }
  return result;
}

/** Runs in one transaction as the caller, or in the one that is open. */
export function transact<Result>(run: () => Promise<Result>): Promise<Result> {
  return work().open ? run() : inNewTransaction(false, run);
}

/**
 * The one way past the row rules. Inside a transaction it lifts them on that same connection, so never run
 * it side by side with other queries.
 */
export async function asSystem<Result>(run: () => Promise<Result>): Promise<Result> {
  const current = work();
  if (current.asSystem) return run();
  if (!current.open) return inNewTransaction(true, run);

  const [role] = await select<{ name: string }>(
    'SELECT quote_ident(current_user) AS name; SET LOCAL ROLE NONE',
  );
  const restrict = () => current.runtime.sequelize.query(`SET LOCAL ROLE ${role?.name}`);
  try {
    const result = await storage.run({ ...current, asSystem: true }, run);
    await restrict();
    return result;
  } catch (error) {
    // This fails only where the transaction is already beyond use.
    await restrict().catch(() => undefined);
    throw error;
  }
}

/** Runs once the open transaction has committed, and never if it rolls back. */
export function afterCommit(step: Step): void {
  const { open } = work();
  if (!open) throw new Error('This must run inside a transaction');
  open.afterCommit.push(step);
}

/** Hand-written SQL in the open transaction. `$name` takes its value from `bind`. */
export function select<Row extends object>(sql: string, bind?: Record<string, unknown>): Promise<Row[]> {
  return work().runtime.sequelize.query<Row>(sql, { type: QueryTypes.SELECT, bind });
}

/** Makes transactions that name the same thing take turns, across server processes. */
export async function takeTurn(name: string): Promise<void> {
  await select('SELECT pg_advisory_xact_lock(hashtextextended($name, 0))', { name });
}

/** Lets Sequelize find the open transaction, in the shape that `useCLS` asks for. */
export const transactionNamespace = {
  get: () => storage.getStore()?.open?.transaction,
  set: () => undefined,
  run: (run: () => void) => run(),
  bind: (run: () => void) => run,
};
