import { findFileSizeProblem, type UploadedFile } from '@dagsro/contract';
import type { PickedFile } from '../device/types';
import { ApiError } from './ApiError';
import type { Client } from './client';

/** A large video has no total timeout. It fails after this long without progress or a response. */
const IDLE_TIMEOUT_MS = 120_000;

interface UploadRequest {
  id: string;
  file: PickedFile;
  abortController: AbortController;
  onProgress(percent: number): void;
}

/** Sends `file` to `POST /media`. A retry with the same `id` stores one file. Rejects with an ApiError. */
export async function sendUpload(client: Client, { id, file, abortController, onProgress }: UploadRequest) {
  const sizeProblem = findFileSizeProblem(file.kind, file.size ?? 0);
  if (sizeProblem) throw new ApiError('TOO_LARGE', { file: sizeProblem });

  const form = new FormData();
  form.append('id', id);
  // React Native percent-encodes the file part's own name.
  form.append('name', file.name);
  // React Native's FormData also accepts a `{ uri }` part, which the standard type omits.
  form.append('file', file.part as Blob);

  const startIdleTimer = () => setTimeout(() => abortController.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    return await client.request<UploadedFile>({
      method: 'POST',
      url: '/media',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      // Expo's fetch rejects `{ uri }` parts.
      adapter: 'xhr',
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(idleTimer);
        idleTimer = startIdleTimer();
        onProgress(Math.round(progress * 100));
      },
    });
  } finally {
    clearTimeout(idleTimer);
  }
}
