import { createHash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { work } from '../database/work';
import { Refusal } from '../refusal';

const WINDOW_SECONDS = 15 * 60;

export interface AttemptLimit {
  /** What is being guessed, and by whom. */
  key: string;
  failures: number;
}

const counters = new WeakMap<Pool, RateLimiterPostgres>();

function attemptCounter(): RateLimiterPostgres {
  const pool = work().runtime.libraryPool;
  const counter =
    counters.get(pool) ??
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'attempts',
      tableCreated: true,
      duration: WINDOW_SECONDS,
      points: Number.MAX_SAFE_INTEGER,
    });
  counters.set(pool, counter);
  return counter;
}

/**
 * Runs a guess at a password or a code, unless one of the limits has been reached in the last 15 minutes.
 * A null result is a wrong guess. Each guess is counted before it runs, so that many at once cannot slip
 * through, and given back if it was right. List the narrowest limit first: what it stops counts towards no other.
 */
export async function limitAttempts<Result>(
  limits: AttemptLimit[],
  guess: () => Promise<Result | null>,
): Promise<Result | null> {
  const counter = attemptCounter();
  const counted: string[] = [];
  for (const { key, failures } of limits) {
    const hashed = createHash('sha256').update(key).digest('hex');
    const { consumedPoints } = await counter.penalty(hashed);
    if (consumedPoints > failures) throw new Refusal('TOO_MANY_ATTEMPTS');
    counted.push(hashed);
  }
  const result = await guess();
  if (result !== null) await Promise.all(counted.map((key) => counter.reward(key)));
  return result;
}
