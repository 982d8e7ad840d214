import { createLogger, format, transports } from 'winston';
import type { Settings } from '../config/settings';
import type { Parts } from '../runtime';
import { createDiskFileStore } from './diskFileStore';
import { createSmtpMailer } from './smtpMailer';

export function productionParts(settings: Settings): Parts {
  return {
    settings,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    files: createDiskFileStore(settings.mediaDir),
    log: createLogger({
      format: format.combine(format.timestamp(), format.json()),
      transports: new transports.Console(),
    }),
  };
}
