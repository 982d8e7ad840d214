import { Service, User } from '../../models';
import { found, Refusal } from '../../refusal';
import { hasPassword } from '../devices/permissions';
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

/** Mails a code for the citizen `purpose.userId`. Throws HAS_PASSWORD if that citizen has a password. */
export async function sendCitizenCode(purpose: CitizenCodePurpose): Promise<void> {
  const { serviceId, userId } = purpose;
  if (!(await isCitizen(serviceId, userId))) throw new Refusal('NOT_FOUND');
  if (await hasPassword(userId)) throw new Refusal('HAS_PASSWORD');
  const { displayName: citizenName } = found(await User.findByPk(userId));
  const { name: serviceName, language } = found(await Service.findByPk(serviceId));
  await enqueueMail(await issueCode(purpose, { language, serviceName, citizenName }));
}
