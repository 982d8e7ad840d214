import { api, LIMITS, type SignedUrls } from '@dagsro/contract';
import { ApiError } from './ApiError';
import type { Client } from './client';

const BATCH_WINDOW_MS = 10;

interface Batch {
  paths: string[];
  reply: Promise<{ items: SignedUrls[] }>;
}

/** Returns a function that fetches one file's signed URLs. Calls made close together share a request. */
export function createSignedUrlLoader(client: Client): (path: string) => Promise<SignedUrls> {
  let openBatch: Batch | null = null;

  function createBatch(): Batch {
    const paths: string[] = [];
    const reply = new Promise<void>((resolve) => setTimeout(resolve, BATCH_WINDOW_MS)).then(() => {
      if (openBatch?.paths === paths) openBatch = null;
      return client.callEndpoint(api.media.signUrls, { paths });
    });
    return { paths, reply };
  }

  return async (path) => {
    if (!openBatch || openBatch.paths.length === LIMITS.pageSize) openBatch = createBatch();
    openBatch.paths.push(path);
    const { items } = await openBatch.reply;
    const urls = items.find((item) => item.path === path);
    if (!urls) throw new ApiError('NOT_FOUND');
    return urls;
  };
}
