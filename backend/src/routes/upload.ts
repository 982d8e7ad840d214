import { LIMITS, MAX_UPLOAD_BYTES, problem, ROLES, uploadedFile, uploadFields } from '@dagsro/contract';
import type { Request, RequestHandler, Response } from 'express';
import multer from 'multer';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { beginWork } from '../database/work';
import { errorCode } from '../faults';
import { admit, authenticate } from '../middleware/access';
import { invalid, parseInput, Refusal } from '../refusal';
import type { Runtime, StagingArea } from '../runtime';
import { storeUpload } from '../services/files/uploads';

const MULTIPART_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 4096 };
/** Allows for the boundaries, part headers and text fields. */
const MAX_BODY_BYTES = MAX_UPLOAD_BYTES + 2 ** 16;

const createSizeRefusal = () =>
  new Refusal('TOO_LARGE', { file: problem('tooManyMegabytes', LIMITS.videoMegabytes) });

function rethrowMultipartError(error: Error): never {
  if (errorCode(error) === 'LIMIT_FILE_SIZE') throw createSizeRefusal();
  // A failed system call is the disk's error. Any other means a malformed or aborted request.
  throw 'syscall' in error ? error : new Refusal('BAD_REQUEST');
}

/** Streams the `file` part into `staging`, and returns the validated text fields. */
async function receiveMultipart(request: Request, response: Response, staging: StagingArea) {
  // multer would wait forever on a request that closed before its listeners were added.
  if (request.socket.destroyed) throw new Refusal('BAD_REQUEST');
  const storage: multer.StorageEngine = {
    _handleFile: (_request, file, done) => void staging.write('full', file.stream).then(() => done(), done),
    // The route discards the whole staging area.
    _removeFile: (_request, _file, done) => done(null),
  };
  const parseBody = multer({ storage, limits: MULTIPART_LIMITS, defParamCharset: 'utf8' }).single('file');
  await promisify(parseBody)(request, response).catch(rethrowMultipartError);
  if (!request.file) throw invalid({ file: 'required' });

  return parseInput(uploadFields, { name: request.file.originalname, ...(request.body as object) });
}

/** `POST /media`. It holds no database connection while the body arrives or an image is converted. */
export function createUploadHandler(runtime: Runtime): RequestHandler {
  return async (request, response) => {
    const caller = await authenticate(runtime, request.headers.authorization, ROLES);
    admit({ who: ROLES }, caller.standings);
    if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw createSizeRefusal();

    const staging = await runtime.files.createStagingArea();
    const file = await beginWork(runtime, caller, async () => {
      const { id = randomUUID(), name } = await receiveMultipart(request, response, staging);
      return storeUpload(staging, { id, name, uploaderId: caller.userId });
    }).finally(() => staging.discard());
    response.json(uploadedFile.parse(file));
  };
}
