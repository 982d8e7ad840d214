import { addDays, api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { SignInScope } from '../../backend/src/models';
import { startSignIn } from '../../backend/src/services/signIns';
import { serviceIds } from './people';
import type { SeedContext } from './seedContext';

export async function seedInvitations({
  world,
  people,
  today,
  runOnce,
  setPastTime,
}: SeedContext): Promise<void> {
  const { hanne, mette, thomas, jonas, erik } = people;
  const serviceId = serviceIds.home;
  const buildInput = (name: string) => ({ id: randomUUID(), serviceId, email: `${name}@dagsro.example` });

  await runOnce('invitations', async () => {
    setPastTime(addDays(today, -16), '10:15');
    await thomas.call(api.invitations.create, { ...buildInput('inger.dam'), citizenId: erik.id });
    setPastTime(addDays(today, -2), '13:40');
    await hanne.call(api.invitations.create, { ...buildInput('lars.bruun'), role: 'staff' });
    setPastTime(addDays(today, -1), '15:05');
    await mette.call(api.invitations.create, { ...buildInput('anders.lind'), citizenId: jonas.id });
  });

  await runOnce('paired device', async () => {
    setPastTime(addDays(today, -9), '16:30');
    await world.system(async () => {
      const { signInId } = await startSignIn(erik.id, { deviceName: 'iPad' });
      await SignInScope.create({ signInId, serviceId, pairedBy: thomas.id });
    });
  });
}
