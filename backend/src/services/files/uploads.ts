import { DAY_MS, findFileSizeProblem, type UploadedFile } from '@dagsro/contract';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { asSystem, takeTurn } from '../../database/work';
import { enqueue } from '../../jobs/queue';
import { StoredFile } from '../../models';
import { invalid, Refusal } from '../../refusal';
import type { StagingArea } from '../../runtime';
import { detectFileType } from './fileType';
import { convertImage } from './images';
import { stripVideoMetadata } from './videos';

/** Long enough for a chat message with an image to wait in an offline phone's outbox. */
const UNATTACHED_RETENTION_MS = 14 * DAY_MS;

/** Validates the staged `full` variant, and replaces it with the variants to store. */
async function processContent(staging: StagingArea): Promise<Omit<UploadedFile, 'path' | 'name'>> {
  const localPath = staging.getLocalPath('full');
  const { size } = await stat(localPath);
  if (size === 0) throw invalid({ file: 'emptyFile' });
  const fileType = await detectFileType(localPath);
  if (!fileType) throw invalid({ file: 'unsupportedFile' });
  const { kind, contentType } = fileType;
  const sizeProblem = findFileSizeProblem(kind, size);
  if (sizeProblem) throw new Refusal('TOO_LARGE', { file: sizeProblem });

  if (kind === 'video') await stripVideoMetadata(localPath);
  if (kind !== 'image') return { kind, contentType, size, width: null, height: null };

  const { full, thumbnail, width, height } = await convertImage(localPath);
  await staging.write('full', Readable.from(full));
  await staging.write('thumbnail', Readable.from(thumbnail));
  return { kind, contentType: 'image/jpeg', size: full.length, width, height };
}

/** Stores the staged upload. If `uploaderId` has already stored one with this `id`, returns that instead. */
export async function storeUpload(
  staging: StagingArea,
  { id, name, uploaderId }: { id: string; name: string; uploaderId: string },
): Promise<UploadedFile> {
  const { kind, ...content } = await processContent(staging);
  const path = `${kind}/${id}`;
  // Committed first, so that the job also removes content whose row below was never committed.
  await asSystem(() =>
    enqueue('removeFileIfUnused', { path }, { delayMs: UNATTACHED_RETENTION_MS, key: `expire:${path}` }),
  );

  return asSystem(async () => {
    await takeTurn(path);
    let file = await StoredFile.findByPk(path);
    if (!file) {
      file = await StoredFile.create({ ...content, path, name, uploaderId });
      await staging.commit(path);
    }
    if (file.uploaderId !== uploaderId) throw new Refusal('CONFLICT');
    return { ...file.get(), kind };
  });
}
