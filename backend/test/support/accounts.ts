import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { apiClient } from '../../../dev/support/apiClient';
import { takeMailedCode } from './mailedCodes';

export const NEW_PASSWORD = 'a brand new password';

export const createEmail = () => `${randomUUID()}@people.example`;

export function waitForCode(server, email) {
  return vi.waitUntil(() => takeMailedCode(server.mails, email), { timeout: 20_000, interval: 10 });
}

/** Sends an invitation as `sender`, and returns its id, address and mailed code. */
export async function sendInvitation(server, sender, service, input) {
  const { id = randomUUID(), email = createEmail() } = input;
  await sender.call(api.invitations.create, { ...input, id, email, serviceId: service.id });
  return { id, email, code: await waitForCode(server, email.trim().toLowerCase()) };
}

export function acceptInvitation(server, code, input = {}) {
  return server.nobody.attempt(api.invitations.accept, {
    code,
    name: 'Grete Lind',
    password: NEW_PASSWORD,
    ...input,
  });
}

export async function requestSignInCode(server, staff, service, citizen) {
  await staff.call(api.devices.sendSignInCode, { serviceId: service.id, citizenId: citizen.id });
  return waitForCode(server, staff.email);
}

/** Pairs a device with a code from `staff`, and returns that device's API client. */
export async function pairDevice(server, staff, service, citizen) {
  const code = await requestSignInCode(server, staff, service, citizen);
  const { token } = await server.nobody.call(api.devices.pair, { code, deviceName: 'iPad' });
  return { token, ...apiClient(server.url, token) };
}

export async function requestResetCode(server, email) {
  await server.nobody.call(api.passwordResets.request, { email });
  return waitForCode(server, email);
}

/** Every test calls from 127.0.0.1, so one test's wrong codes would otherwise count against the next. */
export async function resetAttemptLimits(server) {
  await server.runtime.libraryPool.query('DELETE FROM attempts');
}
