import { parseCronItems, run, type Runner } from 'graphile-worker';
import * as jobs from '.';
import { asSystem, beginWork } from '../database/work';
import type { Runtime } from '../runtime';
import { jobLogger } from './jobLogger';
import type { Job, Payloads } from './queue';

export function startJobs(runtime: Runtime): Promise<Runner> {
  const named = Object.entries<Job>(jobs satisfies { [Name in keyof Payloads]: Job<Payloads[Name]> });
  return run({
    pgPool: runtime.libraryPool,
    logger: jobLogger(runtime.log),
    concurrency: 3,
    pollInterval: 500,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      named.map(([name, job]) => [
        name,
        (payload: unknown) => beginWork(runtime, null, () => asSystem(() => job.run(payload as never))),
      ]),
    ),
    parsedCronItems: parseCronItems(
      named.flatMap(([task, { schedule }]) => (schedule ? { task, match: schedule } : [])),
    ),
  });
}
