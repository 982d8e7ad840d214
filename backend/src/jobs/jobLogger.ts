import { Logger } from 'graphile-worker';
import { loggable } from '../faults';
import type { Log } from '../runtime';

/** graphile-worker's own lines quote error messages, which can hold personal text. */
export function jobLogger(log: Log): Logger {
  return new Logger(() => (level, _message, details) => {
    if (level !== 'error') return;
    const job = (details?.job as { task_identifier?: string } | undefined)?.task_identifier;
    log.error(job ? 'A job failed' : 'The job runner met a fault', { job, ...loggable(details?.error) });
  });
}
