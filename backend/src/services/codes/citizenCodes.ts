import { asSystem } from '../../database/work';
import { Account, Service, User } from '../../models';
import { found, Refusal } from '../../refusal';
import { enqueueMail } from '../mail/mailQueue';
import { isCitizen } from '../people';
import { issueCode } from './issueCode';

interface CitizenCodePurpose {
  kind: 'join' | 'signIn';
  email: string;
  serviceId: string;
  userId: string;
  issuedBy: string;
}

/** Throws NOT_FOUND unless `citizenId` is a current citizen of `serviceId`. */
export async function describeCitizen(serviceId: string, citizenId: string) {
  if (!(await isCitizen(serviceId, citizenId))) throw new Refusal('NOT_FOUND');
  const { displayName } = found(await User.findByPk(citizenId));
  const account = await asSystem(() => Account.findByPk(citizenId));
  return { citizenName: displayName, hasPassword: account !== null };
}

/** Mails a code that acts for a citizen. A citizen with a password acts alone, so that throws HAS_PASSWORD. */
export async function sendCitizenCode(purpose: CitizenCodePurpose): Promise<void> {
  const { citizenName, hasPassword } = await describeCitizen(purpose.serviceId, purpose.userId);
  if (hasPassword) throw new Refusal('HAS_PASSWORD');
  const { name: serviceName, language } = found(await Service.findByPk(purpose.serviceId));
  await enqueueMail(await issueCode(purpose, { language, serviceName, citizenName }));
}
