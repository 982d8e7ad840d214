import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const CONVERSION_TIMEOUT_MS = 90_000;

let conversionQueue: Promise<unknown> = Promise.resolve();

async function runWorker(localPath: string): Promise<Uint8Array> {
  // `stdout` keeps the decoder's diagnostics out of the server's JSON log.
  const worker = new Worker(new URL('./heicWorker.js', import.meta.url), {
    workerData: { localPath },
    stdout: true,
  });
  try {
    const [jpeg] = await once(worker, 'message', { signal: AbortSignal.timeout(CONVERSION_TIMEOUT_MS) });
    return jpeg as Uint8Array;
  } finally {
    await worker.terminate();
  }
}

/** Decoding blocks a thread for seconds and takes hundreds of megabytes, so one worker runs at a time. */
export function convertHeicToJpeg(localPath: string): Promise<Uint8Array> {
  const conversion = conversionQueue.then(() => runWorker(localPath));
  conversionQueue = Promise.allSettled([conversion]).then(() => undefined);
  return conversion;
}
