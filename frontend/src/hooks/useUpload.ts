import type { FileKind, UploadedFile } from '@dagsro/contract';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '../contexts/session';
import { ApiError } from '../services/api/ApiError';
import { sendUpload } from '../services/api/sendUpload';
import type { PickedFile } from '../services/device/types';
import { createId } from '../utils/createId';

/** A queued, running or failed upload. */
export interface Upload {
  id: string;
  file: PickedFile;
  percent: number;
  /** Set after a failure. */
  error?: unknown;
  retry(): void;
  cancel(): void;
}

interface Options {
  kinds: readonly FileKind[];
  /** `uploadId` is the same for each retry. If this rejects, the upload counts as failed. */
  onUploaded(file: UploadedFile, uploadId: string): unknown;
}

/** Uploads files one at a time. `uploads` lists the unfinished ones, and unmounting cancels them. */
export function useUpload(options: Options) {
  const { client } = useSession();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [abortControllers] = useState(() => new Map<string, AbortController>());
  const queue = useRef(Promise.resolve());
  const latestOptions = useRef(options);

  useEffect(() => {
    latestOptions.current = options;
  });
  useEffect(() => () => abortControllers.forEach((controller) => controller.abort()), [abortControllers]);

  /** Queues `file` and returns its upload id. */
  function startUpload(file: PickedFile): string {
    const id = createId();
    const updateUpload = (changes: Partial<Upload>) =>
      setUploads((current) =>
        current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
      );
    const removeUpload = () => setUploads((current) => current.filter((upload) => upload.id !== id));

    async function runAttempt(abortController: AbortController): Promise<void> {
      try {
        const onProgress = (percent: number) => updateUpload({ percent });
        const uploadedFile = await sendUpload(client, { id, file, abortController, onProgress });
        const { kinds, onUploaded } = latestOptions.current;
        if (!kinds.includes(uploadedFile.kind)) throw new ApiError('INVALID', { file: 'wrongFileKind' });
        await onUploaded(uploadedFile, id);
        removeUpload();
      } catch (error) {
        updateUpload({ error });
      }
      abortControllers.delete(id);
    }

    function enqueueAttempt(): void {
      if (abortControllers.has(id)) return;
      const abortController = new AbortController();
      abortControllers.set(id, abortController);
      updateUpload({ percent: 0, error: undefined });
      queue.current = queue.current.then(() => runAttempt(abortController));
    }

    function cancelUpload(): void {
      abortControllers.get(id)?.abort();
      removeUpload();
    }

    setUploads((current) => [
      ...current,
      { id, file, percent: 0, retry: enqueueAttempt, cancel: cancelUpload },
    ]);
    enqueueAttempt();
    return id;
  }

  return { uploads, startUpload };
}
