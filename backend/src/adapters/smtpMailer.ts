import { createTransport } from 'nodemailer';
import type { Mailer } from '../runtime';

/** With nodemailer's defaults, a stalled SMTP server would block the job workers for minutes. */
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS_MS }, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
