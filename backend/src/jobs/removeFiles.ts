import { DAY_MS } from '@dagsro/contract';
import { select, takeTurn, work } from '../database/work';
import { StoredFile } from '../models';
import type { Job, Payloads } from './queue';

/** Enqueued when a row releases a file, and with a delay for every upload. */
export const removeFileIfUnused: Job<Payloads['removeFileIfUnused']> = {
  async run({ path }) {
    await takeTurn(path);
    // The row lock waits for a transaction that is attaching the file.
    const file = await StoredFile.findByPk(path, { lock: true });
    const attachments = await select('SELECT FROM attachments WHERE path = $path LIMIT 1', { path });
    if (attachments.length > 0) return;
    await file?.destroy();
    // Before the commit, so that a disk error makes the job retry.
    await work().runtime.files.removeFile(path);
  },
};

/** Removes the partial uploads of a server process that crashed. */
export const removeAbandonedUploads: Job = {
  schedule: '50 2 * * *',
  run: () => work().runtime.files.removeStagingAreas(DAY_MS),
};
