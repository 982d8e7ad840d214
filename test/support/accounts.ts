import { api } from '@dagsro/contract';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { takeMailedCode } from '../../backend/test/support/mailedCodes';
import { openMember } from './adminSteps';
import { getButton, getField, getTab } from './locators';

export async function waitForCode({ mails }, email) {
  await expect.poll(() => mails.map(({ to }) => to)).toContain(email);
  return takeMailedCode(mails, email);
}

/** A service with an admin and a citizen without email. */
export async function addServiceWithAdmin(server, name = 'Birch House') {
  const service = await server.addService({ name });
  const admin = await service.add('staff', { name: 'Hanne Krog', isAdmin: true });
  const citizen = await service.add('citizen', { name: 'Erik Dam', email: null });
  const citizenInService = { serviceId: service.id, citizenId: citizen.id };

  async function inviteRelative(email = `${randomUUID()}@people.example`) {
    await admin.call(api.invitations.create, { ...citizenInService, id: randomUUID(), email });
    return { email, code: await waitForCode(server, email) };
  }

  async function requestSignInCode(citizenId = citizen.id) {
    await admin.call(api.devices.sendSignInCode, { serviceId: service.id, citizenId });
    return waitForCode(server, admin.email);
  }

  const pairDevice = async () =>
    server.nobody.call(api.devices.pair, { code: await requestSignInCode(), deviceName: 'iPad' });

  return { service, admin, citizen, inviteRelative, requestSignInCode, pairDevice };
}

export async function acceptInvitation(page, code, name) {
  await getButton(page, 'Accept invitation').click();
  await getField(page, 'Code').fill(code);
  await getField(page, 'Name').fill(name);
  await getField(page, 'Password').fill('a brand new password');
  await getButton(page, 'Create profile').click();
}

export async function openInvitations(page) {
  await getTab(page, 'Settings').click();
  await getButton(page, 'Invitations').click();
}

export async function openDevices(page, citizen) {
  await openMember(page, citizen);
  await getButton(page, /^Devices/).click();
}
