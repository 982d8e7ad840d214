import { api, MINUTE_MS } from '@dagsro/contract';
import { beforeEach, expect, test } from 'vitest';
import { acceptInvitation, createEmail, NEW_PASSWORD, requestResetCode } from './support/accounts';
import { addHome } from './support/home';
import { useServer } from './support/useServer';

const server = await useServer();
let staff, citizen, code;
beforeEach(async () => {
  ({ staff, citizen } = await addHome(server));
  code = await requestResetCode(server, staff.email);
});

const completeReset = (input = {}) =>
  server.nobody.attempt(api.passwordResets.complete, {
    email: staff.email,
    code,
    newPassword: NEW_PASSWORD,
    ...input,
  });
const getSignInStatus = async (password) =>
  (await server.nobody.attempt(api.auth.signIn, { email: staff.email, password })).status;
const guessWrongCodes = (count) =>
  Promise.all(Array.from({ length: count }, () => completeReset({ code: 'AAAAAAAA' })));

async function requestSixCodes(email) {
  const replies = [];
  for (let index = 0; index < 6; index += 1)
    replies.push(await server.nobody.attempt(api.passwordResets.request, { email }));
  return replies;
}

test('a reset replaces the password', async () => {
  await completeReset({ email: ` ${staff.email.toUpperCase()}` });
  expect([await getSignInStatus(staff.password), await getSignInStatus(NEW_PASSWORD)]).toEqual([401, 200]);
});

test('the current password is refused without using up the code', async () => {
  const { body } = await completeReset({ newPassword: staff.password });
  expect(body.fields).toEqual({ newPassword: 'samePassword' });
  expect((await completeReset()).status).toBe(200);
});

test('a reset ends the other sign-ins', async () => {
  await completeReset();
  expect((await staff.attempt(api.auth.me)).status).toBe(401);
});

test('an unknown address gets the same replies as a known one, including the request limit', async () => {
  const knownReplies = await requestSixCodes(citizen.email);
  expect(knownReplies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 429]);
  expect(await requestSixCodes(createEmail())).toEqual(knownReplies);
});

test('a code works only with its own address', async () => {
  expect((await completeReset({ email: citizen.email })).body.fields).toEqual({ code: 'wrongCode' });
});

test('a code works once', async () => {
  await completeReset();
  expect((await completeReset()).body.fields).toEqual({ code: 'usedCode' });
});

test('a code expires after 15 minutes', async () => {
  server.clock.advance(15 * MINUTE_MS);
  expect((await completeReset()).body.fields).toEqual({ code: 'expiredCode' });
});

test('a new code revokes the previous one', async () => {
  await requestResetCode(server, staff.email);
  expect((await completeReset()).body.fields).toEqual({ code: 'revokedCode' });
});

test('the fifth attempt can succeed', async () => {
  await guessWrongCodes(4);
  expect((await completeReset()).status).toBe(200);
});

test('the sixth attempt fails even with the right code', async () => {
  await guessWrongCodes(5);
  expect((await completeReset()).body.fields).toEqual({ code: 'lockedCode' });
  expect(await getSignInStatus(staff.password)).toBe(200);
});

test('an endpoint that takes no address does not confirm a reset code', async () => {
  expect((await acceptInvitation(server, code)).body.fields).toEqual({ code: 'wrongCode' });
});
