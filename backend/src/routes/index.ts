import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { constants as zlibConstants } from 'node:zlib';
import { replyToErrors } from '../middleware/errors';
import { Refusal } from '../refusal';
import type { Runtime } from '../runtime';
import { mountContract } from './contract';
import { createDownloadHandler } from './download';
import { createUploadHandler } from './upload';

/** The fastest levels, since each tick makes every connected colleague refetch the overview. */
const COMPRESSION_OPTIONS = { level: 1, brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } } };

export function createRoutes(runtime: Runtime): Express {
  const app = express();
  app.set('trust proxy', runtime.settings.trustedProxies);
  app.set('etag', false);
  app.use(
    helmet(),
    compression(COMPRESSION_OPTIONS),
    express.json({ limit: '1mb' }),
    (_request, response, next) => {
      // Replies are personal, and the app decides for itself what it saves.
      response.setHeader('Cache-Control', 'no-store');
      next();
    },
  );

  app.get('/health', async (_request, response) => {
    await runtime.sequelize.query('SELECT 1');
    response.json({ status: 'ok' });
  });
  app.post('/media', createUploadHandler(runtime));
  app.get('/media/:kind/:id', createDownloadHandler(runtime));
  mountContract(app, runtime);

  app.use(() => {
    throw new Refusal('NOT_FOUND');
  });
  app.use(replyToErrors(runtime.log));
  return app;
}
