import { now, work } from '../database/work';
import { decryptMail } from '../services/mail/mailQueue';
import type { Job, Payloads } from './queue';

export const sendMail: Job<Payloads['sendMail']> = {
  async run({ encryptedMail, expiresAt }) {
    if (new Date(expiresAt) <= now()) return;
    await work().runtime.mailer.send(decryptMail(encryptedMail));
  },
};
