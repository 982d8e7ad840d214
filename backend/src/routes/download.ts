import { downloadQuery, type DownloadQuery } from '@dagsro/contract';
import type { RequestHandler } from 'express';
import { beginWork, now, select, transact } from '../database/work';
import { errorCode } from '../faults';
import { StoredFile } from '../models';
import { found, Refusal } from '../refusal';
import type { Runtime } from '../runtime';
import { isSignedUrlValid } from '../services/files/signedUrls';

/** Applies the row rules of the sign-in that the URL was signed for, so revoked access ends at once. */
async function authorizeDownload(path: string, query: DownloadQuery): Promise<StoredFile> {
  if (!isSignedUrlValid(path, query)) throw new Refusal('FORBIDDEN');
  return transact(async () => {
    await select('SELECT app.act_as($signInId, $now)', { signInId: query.signInId, now: now() });
    return found(await StoredFile.findByPk(path));
  });
}

/** `GET /media/:kind/:id`, with support for range requests. */
export function createDownloadHandler(runtime: Runtime): RequestHandler<{ kind: string; id: string }> {
  return async (request, response, next) => {
    const { kind, id } = request.params;
    const query = downloadQuery.safeParse(request.query).data;
    if (!query) throw new Refusal('FORBIDDEN');
    const file = await beginWork(runtime, null, () => authorizeDownload(`${kind}/${id}`, query));

    const headers = {
      'Content-Type': file.contentType,
      'Cache-Control': kind === 'image' ? 'private, max-age=3600' : 'no-store',
    };
    response.sendFile(query.variant, { root: runtime.files.getDirectory(file.path), headers }, (error) => {
      // A video player aborts its request whenever it seeks.
      if (!error || request.socket.destroyed) return;
      if ('status' in error && error.status === 416) response.status(416).end();
      else next(errorCode(error) === 'ENOENT' ? new Refusal('NOT_FOUND') : error);
    });
  };
}
