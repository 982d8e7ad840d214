import { field, LANGUAGES, LIMITS, TOOLS } from '@dagsro/contract';
import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import { takeTurn, work } from '../database/work';
import { Membership, Service } from '../models';
import type { Mail } from '../runtime';
import { createInvitation, issueInvitationCode } from '../services/invitations/invite';
import { revokeInvitations } from '../services/invitations/revoke';
import { CommandError, readOptions, type Command } from './command';

/** Returns the zone's name in its standard letter case, or null for an unknown zone. */
function normalizeTimeZone(name: unknown): string | null {
  try {
    return new Temporal.ZonedDateTime(0n, String(name).trim()).timeZoneId;
  } catch {
    return null;
  }
}

const NAME_DESCRIPTION = `a name of 1 to ${LIMITS.titleLength} characters`;

const optionsSchema = z.object({
  name: field.title.describe(NAME_DESCRIPTION),
  municipality: field.title.describe(NAME_DESCRIPTION),
  'time-zone': z
    // PostgreSQL and JavaScript interpret offsets and abbreviations such as CET differently.
    .preprocess(normalizeTimeZone, z.string().regex(/^UTC$|\//))
    .describe('an IANA time zone such as Europe/Copenhagen'),
  'admin-email': field.email.describe('an email address such as name@example.org'),
  language: z.string().toLowerCase().pipe(z.enum(LANGUAGES)).default('da').describe(LANGUAGES.join(' or ')),
});
type Options = z.output<typeof optionsSchema>;

/** Reuses a service that nobody has joined, so that a rerun replaces a lost or expired invitation. */
async function saveService({ name, municipality, language, 'time-zone': timeZone }: Options) {
  await takeTurn('create-service');
  const existing = (await Service.findAll()).find(
    (service) =>
      service.name.toLowerCase() === name.toLowerCase() &&
      service.municipality.toLowerCase() === municipality.toLowerCase(),
  );
  const fields = { name, municipality, language, timeZone, enabledTools: [...TOOLS] };
  if (!existing) return Service.create(fields);
  if ((await Membership.count({ where: { serviceId: existing.id } })) > 0) {
    throw new CommandError(
      `${name} in ${municipality} already exists and has members: choose another --name`,
    );
  }
  await revokeInvitations(existing.id, { isAdmin: true });
  return existing.update(fields);
}

/** Bypasses the job queue, since no server may be running. A failure rolls the command back. */
async function deliverMail(mail: Mail): Promise<void> {
  try {
    await work().runtime.mailer.send(mail);
  } catch (error) {
    const reason = (error as Error).message;
    throw new CommandError(
      `Nothing was saved, because SMTP_URL did not accept mail to ${mail.to}: ${reason}`,
    );
  }
}

export const createService: Command = (args) => {
  const options = readOptions(args, optionsSchema);
  return async () => {
    const email = options['admin-email'];
    const service = await saveService(options);
    const invitation = await createInvitation({ serviceId: service.id, email, role: 'staff', isAdmin: true });
    const { mail } = await issueInvitationCode(invitation);
    await deliverMail(mail);
    return `Saved ${service.name} (${service.id}) and mailed the admin invitation to ${email}`;
  };
};
