import { api, DAY_MS } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { listen } from './support/listen';
import { useServer } from './support/useServer';

const server = await useServer();

const NEW_PASSWORD = 'another long password';

const signIn = (email, password) => server.nobody.attempt(api.auth.signIn, { email, password });
const getMeStatus = async (person) => (await person.attempt(api.auth.me)).status;

describe('signing in', () => {
  test('the email address ignores letter case and surrounding spaces', async () => {
    const { email, password } = await server.addPerson();
    const { body } = await signIn(` ${email.toUpperCase()} `, password);
    expect(body).toEqual({ token: expect.any(String), mustChangePassword: false });
  });

  test('a wrong password and an unknown address get the same 401', async () => {
    const { email } = await server.addPerson();
    const wrongPasswordReply = await signIn(email, 'not the password');
    expect(wrongPasswordReply.status).toBe(401);
    expect(await signIn('unknown@people.example', 'not the password')).toEqual(wrongPasswordReply);
  });

  test('ten failures block that account but not others at the same network address', async () => {
    const [person, housemate] = [await server.addPerson(), await server.addPerson()];
    await Promise.all(Array.from({ length: 10 }, () => signIn(person.email, 'not the password')));
    expect((await signIn(person.email, person.password)).status).toBe(429);
    expect((await signIn(housemate.email, housemate.password)).status).toBe(200);
  });

  test('a token expires after 90 days without use', async () => {
    const [activePerson, idlePerson] = [await server.addPerson(), await server.addPerson()];
    server.clock.advance(60 * DAY_MS);
    await activePerson.call(api.auth.me);
    server.clock.advance(31 * DAY_MS);
    expect([await getMeStatus(activePerson), await getMeStatus(idlePerson)]).toEqual([200, 401]);
  });
});

describe('a required password change', () => {
  test('blocks other requests with 403', async () => {
    const person = await server.addPerson({ mustChangePassword: true });
    expect(await person.attempt(api.auth.me)).toMatchObject({
      status: 403,
      body: { message: 'password change required' },
    });
  });

  test('blocks the socket', async () => {
    const person = await server.addPerson({ mustChangePassword: true });
    await expect(listen(server, person)).rejects.toThrow('PASSWORD_CHANGE_REQUIRED');
  });

  test('refuses the current password as the new one', async () => {
    const person = await server.addPerson({ mustChangePassword: true });
    const { body } = await person.attempt(api.auth.changePassword, { newPassword: person.password });
    expect(body.fields).toEqual({ newPassword: 'samePassword' });
  });

  test('is cleared by a new password', async () => {
    const person = await server.addPerson({ mustChangePassword: true });
    await person.call(api.auth.changePassword, { newPassword: NEW_PASSWORD });
    expect((await signIn(person.email, NEW_PASSWORD)).body.mustChangePassword).toBe(false);
  });
});

describe('a voluntary password change', () => {
  test('requires the current password', async () => {
    const person = await server.addPerson();
    const { body } = await person.attempt(api.auth.changePassword, {
      currentPassword: 'wrong',
      newPassword: NEW_PASSWORD,
    });
    expect(body.fields).toEqual({ currentPassword: 'wrongPassword' });
  });

  test("revokes the account's other tokens", async () => {
    const person = await server.addPerson();
    const otherDevice = await server.signIn(person.id);
    await person.call(api.auth.changePassword, {
      currentPassword: person.password,
      newPassword: NEW_PASSWORD,
    });
    expect([await getMeStatus(person), await getMeStatus(otherDevice)]).toEqual([200, 401]);
  });
});

test('signing out closes the socket of that token', async () => {
  const person = await server.addPerson();
  const { socket } = await listen(server, person);
  await person.call(api.auth.signOut);
  await expect.poll(() => socket.connected).toBe(false);
});
