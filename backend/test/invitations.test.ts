import { api, DAY_MS } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { apiClient } from '../../dev/support/apiClient';
import { Membership, SignIn, StaffAssignment, User } from '../src/models';
import { endMembership } from '../src/services/memberships/endMembership';
import {
  acceptInvitation,
  createEmail,
  NEW_PASSWORD,
  resetAttemptLimits,
  sendInvitation,
  waitForCode,
} from './support/accounts';
import { addHome } from './support/home';
import { useServer } from './support/useServer';

const server = await useServer();
let service, staff, citizen, admin;
beforeEach(async () => {
  ({ service, staff, citizen } = await addHome(server));
  admin = await service.add('staff', { isAdmin: true });
  await resetAttemptLimits(server);
});

const inviteRelative = (input = {}, sender = staff) =>
  sendInvitation(server, sender, service, { citizenId: citizen.id, ...input });
const attemptInvitation = (sender, input) =>
  sender.attempt(api.invitations.create, {
    id: randomUUID(),
    serviceId: service.id,
    email: createEmail(),
    ...input,
  });
const getMe = ({ token }) => apiClient(server.url, token).call(api.auth.me);
const listInvitations = async (person) =>
  (await person.call(api.invitations.list, { serviceId: service.id })).items;
const countRows = () =>
  server.system(async () => [await User.count(), await Membership.count(), await SignIn.count()]);

async function expectRefusal(code, expectedFields, input) {
  const expectedRowCounts = await countRows();
  const { status, body } = await acceptInvitation(server, code, input);
  expect({ status, fields: body.fields }).toEqual({ status: 422, fields: expectedFields });
  expect(await countRows()).toEqual(expectedRowCounts);
}

describe('accepting', () => {
  test('creates a relative who is linked to the citizen', async () => {
    const { code, email } = await inviteRelative();
    const { body } = await acceptInvitation(server, code);
    expect(body).toEqual({ token: expect.any(String), mustChangePassword: false });
    expect(await getMe(body)).toMatchObject({
      user: { displayName: 'Grete Lind', email },
      memberships: [{ serviceId: service.id, role: 'relative', linkedCitizenIds: [citizen.id] }],
    });
  });

  test.for(['staff', 'citizen'])('creates a %s member from an admin invitation', async (role) => {
    const { code } = await sendInvitation(server, admin, service, { role });
    const { body } = await acceptInvitation(server, code);
    expect((await getMe(body)).memberships).toMatchObject([{ role, isAdmin: false }]);
  });

  test('ignores letter case, spaces and hyphens in the code', async () => {
    const { code } = await inviteRelative();
    const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)}\n`.toLowerCase();
    expect((await acceptInvitation(server, typedCode)).status).toBe(200);
  });

  test('gives one account to every spelling of an address, across services', async () => {
    const first = await inviteRelative({ email: 'Relative.One@Example.org' });
    await acceptInvitation(server, first.code);
    const other = await addHome(server, { name: 'Harbour Workshop' });
    const input = { email: 'RELATIVE.ONE@example.org ', citizenId: other.citizen.id };
    const second = await sendInvitation(server, other.staff, other.service, input);
    await acceptInvitation(server, second.code);

    const reply = await server.nobody.call(api.auth.signIn, {
      email: ' relative.one@example.org',
      password: NEW_PASSWORD,
    });
    const { memberships } = await getMe(reply);
    expect(memberships.map(({ linkedCitizenIds }) => linkedCitizenIds)).toEqual([
      [citizen.id],
      [other.citizen.id],
    ]);
  });

  test("adds a second citizen to a relative's membership and keeps their name", async () => {
    const sibling = await service.add('citizen');
    const relative = await service.add('relative', { name: 'Peter Madsen', citizens: [sibling] });
    const { code } = await inviteRelative({ email: relative.email });
    await acceptInvitation(server, code, { password: relative.password });
    expect(await getMe(relative)).toMatchObject({
      user: { displayName: 'Peter Madsen' },
      memberships: [{ linkedCitizenIds: expect.arrayContaining([citizen.id, sibling.id]) }],
    });
  });

  test("never replaces an existing account's password", async () => {
    const { email, password } = await server.addPerson();
    const { code } = await inviteRelative({ email });
    await expectRefusal(code, { password: 'existingAccount' });
    expect((await acceptInvitation(server, code, { password })).status).toBe(200);
  });

  test('keeps a required password change', async () => {
    const { email, password } = await server.addPerson({ mustChangePassword: true });
    const { code } = await inviteRelative({ email });
    expect((await acceptInvitation(server, code, { password })).body.mustChangePassword).toBe(true);
  });

  test('succeeds for one of several concurrent requests', async () => {
    const { code } = await inviteRelative();
    const replies = await Promise.all(Array.from({ length: 4 }, () => acceptInvitation(server, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
  });
});

describe('a refusal names its cause and creates nothing', () => {
  test('wrong code', () => expectRefusal('AAAAAAAA', { code: 'wrongCode' }));

  test('code of the wrong length', () => expectRefusal('AAAA', { code: 'codeLength:8' }));

  test('short password', async () => {
    await expectRefusal(
      (await inviteRelative()).code,
      { password: 'tooShort:12' },
      { password: 'too short' },
    );
  });

  test('used code', async () => {
    const { code } = await inviteRelative();
    await acceptInvitation(server, code);
    await expectRefusal(code, { code: 'usedCode' });
  });

  test('revoked code', async () => {
    const { id, code } = await inviteRelative();
    await staff.call(api.invitations.revoke, { id });
    await expectRefusal(code, { code: 'revokedCode' });
  });

  test('code that is exactly 14 days old', async () => {
    const [first, second] = [await inviteRelative(), await inviteRelative()];
    server.clock.advance(14 * DAY_MS - 1);
    expect((await acceptInvitation(server, first.code)).status).toBe(200);
    server.clock.advance(1);
    await expectRefusal(second.code, { code: 'expiredCode' });
  });

  test('code from a substitute whose end date has passed', async () => {
    const endsAt = new Date(server.clock.now().getTime() + DAY_MS);
    const { code } = await inviteRelative({}, await service.add('staff', { endsAt }));
    server.clock.set(endsAt);
    await expectRefusal(code, { code: 'revokedCode' });
  });
});

describe('after 20 wrong codes from a network address', () => {
  beforeEach(async () => {
    for (let index = 0; index < 20; index += 1) await acceptInvitation(server, 'AAAAAAAA');
  });

  test('a right code is refused', async () => {
    expect((await acceptInvitation(server, (await inviteRelative()).code)).status).toBe(429);
  });

  test('password sign-in still works', async () => {
    const { email, password } = staff;
    expect((await server.nobody.attempt(api.auth.signIn, { email, password })).status).toBe(200);
  });
});

describe('inviting', () => {
  const findAssignedIds = async () =>
    (await server.system(() => StaffAssignment.findAll({ where: { citizenId: citizen.id } }))).map(
      ({ staffId }) => staffId,
    );

  test.for(['staff', 'citizen'])('a %s member needs an admin', async (role) => {
    expect((await attemptInvitation(staff, { role })).status).toBe(403);
  });

  test('a relative needs a citizen', async () => {
    expect((await attemptInvitation(staff, {})).body.fields).toEqual({ citizenId: 'required' });
  });

  test("refuses another service's citizen", async () => {
    const citizenId = (await addHome(server)).citizen.id;
    expect((await attemptInvitation(staff, { citizenId })).body.fields).toEqual({ citizenId: 'notCitizen' });
  });

  test('refuses the address of a current member', async () => {
    const { body } = await attemptInvitation(admin, { role: 'staff', email: staff.email });
    expect(body.fields).toEqual({ email: 'alreadyMember' });
  });

  test('a retried request keeps the first code valid', async () => {
    const { id, email, code } = await inviteRelative();
    await attemptInvitation(staff, { id, email, citizenId: citizen.id });
    expect((await acceptInvitation(server, code)).status).toBe(200);
  });

  test('assigns the sender to a citizen without assigned staff', async () => {
    await inviteRelative();
    await inviteRelative({}, admin);
    expect(await findAssignedIds()).toEqual([staff.id]);
  });

  test("assigning the sender makes an open form of the citizen's membership stale", async () => {
    const key = { serviceId: service.id, userId: citizen.id };
    const member = await admin.call(api.members.get, key);
    await inviteRelative();
    const { body } = await admin.attempt(api.members.update, { ...member, ...key, assignedStaffIds: [] });
    expect(body.code).toBe('STALE');
  });

  test('does not assign the sender to a citizen who already has a relative', async () => {
    await service.add('relative', { citizens: [citizen] });
    await inviteRelative();
    expect(await findAssignedIds()).toEqual([]);
  });
});

describe('managing', () => {
  test('sending again revokes the previous code', async () => {
    const { id, code } = await inviteRelative();
    await admin.call(api.invitations.resend, { id });
    await expectRefusal(code, { code: 'revokedCode' });
  });

  test('sending again renews an expired invitation', async () => {
    const { id, email } = await inviteRelative();
    server.clock.advance(15 * DAY_MS);
    expect(await listInvitations(staff)).toMatchObject([{ status: 'expired' }]);
    await staff.call(api.invitations.resend, { id });
    await acceptInvitation(server, await waitForCode(server, email));
    expect(await listInvitations(staff)).toMatchObject([{ status: 'accepted', citizenName: 'Jonas Lind' }]);
  });

  test.for(['resend', 'revoke'])('%s refuses an accepted invitation', async (action) => {
    const { id, code } = await inviteRelative();
    await acceptInvitation(server, code);
    expect((await staff.attempt(api.invitations[action], { id })).body.code).toBe('INVITATION_CLOSED');
  });

  test('the list is paged, newest first', async () => {
    const [older, newer] = [await inviteRelative(), await inviteRelative()];
    const input = { serviceId: service.id, limit: 1 };
    const firstPage = await admin.call(api.invitations.list, input);
    const secondPage = await admin.call(api.invitations.list, { ...input, cursor: firstPage.next });
    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ id: newer.id }] },
      { items: [{ id: older.id }], next: null },
    ]);
  });

  test.for(['sender', 'citizen', 'recipient'])(
    'an invitation is revoked when its %s leaves',
    async (leaver) => {
      const recipient = await service.add('relative', { citizens: [await service.add('citizen')] });
      await inviteRelative({ email: recipient.email });
      await server.system(() => endMembership(service.id, { sender: staff, citizen, recipient }[leaver].id));
      expect(await listInvitations(admin)).toMatchObject([{ status: 'revoked' }]);
    },
  );
});
