import { problem, REFUSALS, type RefusalCode } from '@dagsro/contract';
import type { ErrorRequestHandler } from 'express';
import { ConnectionError, DatabaseError } from 'sequelize';
import { errorCode, loggable } from '../faults';
import { invalid, Refusal } from '../refusal';
import type { Log } from '../runtime';

/** What the database refuses when a race or a hidden row gets past a controller's own checks. */
const BY_ERROR_CODE: Record<string, RefusalCode> = {
  '23503': 'NOT_FOUND', // foreign_key_violation
  '23505': 'CONFLICT', // unique_violation
  '40P01': 'CONFLICT', // deadlock_detected
  '42501': 'FORBIDDEN', // a row rule
  '57P01': 'UNAVAILABLE', // admin_shutdown
  ECONNRESET: 'UNAVAILABLE',
  EPIPE: 'UNAVAILABLE',
  ENOSPC: 'STORAGE_FULL',
};

/** Raised by app.check_files, with the file's path as its detail. */
const UNREADABLE_FILE = 'DG001';

function fieldHolding(value: unknown, input: unknown): string | undefined {
  if (typeof input !== 'object' || input === null) return undefined;
  for (const [name, held] of Object.entries(input)) {
    if (held === value) return name;
    const inner = fieldHolding(value, held);
    if (inner) return `${name}.${inner}`;
  }
}

export function toRefusal(error: unknown, body: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const code = errorCode(error);
  if (error instanceof DatabaseError && code === UNREADABLE_FILE) {
    return invalid({ [fieldHolding(Reflect.get(error.parent, 'detail'), body) ?? 'path']: 'noSuchFile' });
  }
  // A query that PostgreSQL itself never answered has no code.
  if (error instanceof ConnectionError || (error instanceof DatabaseError && !code))
    return new Refusal('UNAVAILABLE');

  const { status = 500, limit = 0 } = error as { status?: number; limit?: number };
  if (status === 413) return new Refusal('TOO_LARGE', { body: problem('tooManyMegabytes', limit / 2 ** 20) });
  return new Refusal(status < 500 ? 'BAD_REQUEST' : (BY_ERROR_CODE[code ?? ''] ?? 'SERVER_ERROR'));
}

export function replyToErrors(log: Log): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, fields } = toRefusal(error, request.body);
    const { status } = REFUSALS[code];
    if (status >= 500) {
      // The route's pattern, since a URL can hold a search or a signature.
      const route = (request.route as { path?: string } | undefined)?.path;
      log.error('A request failed', { method: request.method, route, ...loggable(error) });
    }
    if (response.headersSent) response.destroy();
    else response.status(status).json({ code, message, fields });
  };
}
