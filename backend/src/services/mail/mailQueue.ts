// Mail holds one-time codes, so it is encrypted while it waits in the job table.
import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { work } from '../../database/work';
import { enqueue } from '../../jobs/queue';
import type { Mail } from '../../runtime';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

function deriveKey(): Buffer {
  return createHmac('sha256', work().runtime.settings.signingSecret).update('mail queue').digest();
}

function encryptMail(mail: Mail): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(), iv);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(mail)), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString('base64');
}

export function decryptMail(encryptedMail: string): Mail {
  const bytes = Buffer.from(encryptedMail, 'base64');
  const decipher = createDecipheriv(ALGORITHM, deriveKey(), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
  const ciphertext = bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES);
  return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString()) as Mail;
}

/** Sends `mail` after the open transaction commits. Failed deliveries are retried, but not after `expiresAt`. */
export function enqueueMail({ mail, expiresAt }: { mail: Mail; expiresAt: Date }): Promise<void> {
  return enqueue('sendMail', { encryptedMail: encryptMail(mail), expiresAt: expiresAt.toISOString() });
}
