import { api, MINUTE_MS } from '@dagsro/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { endMembership } from '../src/services/memberships/endMembership';
import {
  acceptInvitation,
  createEmail,
  pairDevice,
  requestSignInCode,
  waitForCode,
} from './support/accounts';
import { addHome } from './support/home';
import { listen } from './support/listen';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();
let citizen, home, workshop;

/** A service with an admin, in which `citizen` has an assigned staff member. */
async function addCitizensService(name) {
  const { service, planTask } = await addHome(server, { name });
  await service.admit(citizen, 'citizen');
  const staff = await service.add('staff', { name: `${name} staff`, citizens: [citizen] });
  const admin = await service.add('staff', { isAdmin: true });
  return { ...service, staff, admin, planTask };
}

beforeEach(async () => {
  citizen = await server.addPerson({ name: 'Erik Dam', email: null });
  home = await addCitizensService('Home');
  workshop = await addCitizensService('Workshop');
});

const pairIn = (service) => pairDevice(server, service.staff, service, citizen);
const requestCodeIn = (service) => requestSignInCode(server, service.staff, service, citizen);
const getPairingProblem = async (code) =>
  (await server.nobody.attempt(api.devices.pair, { code })).body.fields?.code;
const getServiceNames = async (device) =>
  (await device.call(api.auth.me)).memberships.map(({ serviceName }) => serviceName);
const listDevices = async (service) =>
  (await service.staff.call(api.devices.list, { serviceId: service.id, citizenId: citizen.id })).items;
const listNotifications = async (person) => (await person.call(api.notifications.list)).items;
const removeMember = (service, person) => server.system(() => endMembership(service.id, person.id));

async function pairInBothServices() {
  const device = await pairIn(workshop);
  await device.call(api.devices.addService, { code: await requestCodeIn(home) });
  return device;
}

describe('pairing', () => {
  test('lists the device with the staff member who paired it', async () => {
    await pairIn(home);
    expect(await listDevices(home)).toMatchObject([{ deviceName: 'iPad', pairedByName: 'Home staff' }]);
    expect(await listDevices(workshop)).toEqual([]);
  });

  test("notifies only that service's admins", async () => {
    await pairIn(home);
    expect(await listNotifications(home.admin)).toMatchObject([
      {
        kind: 'devicePaired',
        targetId: citizen.id,
        params: { citizenName: 'Erik Dam', byName: 'Home staff' },
      },
    ]);
    expect(await listNotifications(workshop.admin)).toEqual([]);
  });

  test('has no idle timeout', async () => {
    const device = await pairIn(home);
    server.clock.set('2029-01-01');
    expect(await getServiceNames(device)).toEqual(['Home']);
  });

  test('is refused for a citizen with a password', async () => {
    const citizenId = (await home.add('citizen')).id;
    const { body } = await home.admin.attempt(api.devices.sendSignInCode, { serviceId: home.id, citizenId });
    expect(body.code).toBe('HAS_PASSWORD');
  });

  test('is refused for a member who is not a citizen', async () => {
    const input = { serviceId: home.id, citizenId: home.staff.id };
    expect((await home.admin.attempt(api.devices.sendSignInCode, input)).status).toBe(404);
  });

  test('a code pairs one of two concurrent devices', async () => {
    const code = await requestCodeIn(home);
    const problems = await Promise.all([getPairingProblem(code), getPairingProblem(code)]);
    expect(problems.sort()).toEqual(['usedCode', undefined]);
    expect(await listDevices(home)).toHaveLength(1);
  });

  test('a code expires after 15 minutes', async () => {
    const code = await requestCodeIn(home);
    server.clock.advance(15 * MINUTE_MS);
    expect(await getPairingProblem(code)).toBe('expiredCode');
  });

  test('a code typed as an invitation is named as another kind', async () => {
    const { body } = await acceptInvitation(server, await requestCodeIn(home));
    expect(body.fields).toEqual({ code: 'otherKindOfCode' });
  });
});

describe('the device list', () => {
  test('is manageable by admins and assigned staff only', async () => {
    const input = { serviceId: home.id, citizenId: citizen.id };
    const callers = [home.admin, home.staff, await home.add('staff')];
    const replies = await Promise.all(callers.map((caller) => caller.call(api.devices.list, input)));
    expect(replies.map(({ canManage }) => canManage)).toEqual([true, true, false]);
  });

  test("is not found for another service's citizen", async () => {
    const input = { serviceId: home.id, citizenId: (await workshop.add('citizen')).id };
    expect((await home.admin.attempt(api.devices.list, input)).status).toBe(404);
  });
});

describe('scopes', () => {
  test("a device paired by a day service gets nothing of the home's", async () => {
    const ownTask = { assigneeUserId: citizen.id, citizenId: citizen.id };
    const homeTask = await home.planTask({ ...ownTask, title: 'Shower' });
    await workshop.planTask({ ...ownTask, title: 'Peel carrots' });
    const device = await pairIn(workshop);

    const dayJson = JSON.stringify(await device.call(api.myDay.day, { date: TODAY }));
    expect(dayJson).toContain('Peel carrots');
    expect(dayJson).not.toMatch(new RegExp(`Shower|${home.id}`));
    expect((await device.attempt(api.tasks.get, { id: homeTask.id })).status).toBe(404);
    expect(await server.queryAs(device, 'SELECT title FROM tasks')).toEqual([{ title: 'Peel carrots' }]);
    expect(await getServiceNames(device)).toEqual(['Workshop']);
  });

  test('a code from staff of both services opens both', async () => {
    await home.admit(workshop.staff, 'staff');
    expect(await getServiceNames(await pairIn(workshop))).toEqual(['Home', 'Workshop']);
  });

  test('a code does not open a service where its issuer is a relative', async () => {
    await home.admit(workshop.staff, 'relative', { citizens: [citizen] });
    expect(await getServiceNames(await pairIn(workshop))).toEqual(['Workshop']);
  });

  test('a code from another service adds that service', async () => {
    expect(await getServiceNames(await pairInBothServices())).toEqual(['Home', 'Workshop']);
  });

  test("another citizen's code adds nothing", async () => {
    const device = await pairIn(workshop);
    const code = await requestSignInCode(
      server,
      home.admin,
      home,
      await home.add('citizen', { email: null }),
    );
    expect((await device.attempt(api.devices.addService, { code })).body.fields).toEqual({
      code: 'otherPersonsCode',
    });
    expect(await getServiceNames(device)).toEqual(['Workshop']);
  });
});

describe('ending access', () => {
  test('removing a device ends its token and its socket', async () => {
    const device = await pairInBothServices();
    const { socket } = await listen(server, device);
    const [{ id }] = await listDevices(home);
    await home.staff.call(api.devices.remove, { id, serviceId: home.id });
    expect((await device.attempt(api.auth.me)).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('a device is signed out when the staff member who paired it leaves', async () => {
    const device = await pairIn(home);
    await removeMember(home, home.staff);
    expect((await device.attempt(api.auth.me)).status).toBe(401);
  });

  test('admins are notified of a device that is signed out because its staff member left', async () => {
    await pairIn(home);
    await removeMember(home, home.staff);
    const [newest] = await listNotifications(home.admin);
    expect(newest).toMatchObject({ kind: 'deviceSignedOut', params: { byName: 'Home staff' } });
  });

  test.for(['staff', 'citizen'])(
    'a device keeps its other service when the %s member leaves one',
    async (role) => {
      const device = await pairInBothServices();
      await removeMember(home, { staff: home.staff, citizen }[role]);
      expect(await getServiceNames(device)).toEqual(['Workshop']);
    },
  );

  test('an unused code is revoked when its issuer leaves', async () => {
    const code = await requestCodeIn(home);
    await removeMember(home, home.staff);
    expect(await getPairingProblem(code)).toBe('revokedCode');
  });
});

describe('joining a second service', () => {
  let resident, code;
  beforeEach(async () => {
    resident = await home.add('citizen', { name: 'Åse Friis', email: null });
    const { email } = workshop.admin;
    await home.admin.call(api.invitations.sendJoinCode, {
      serviceId: home.id,
      citizenId: resident.id,
      email,
    });
    code = await waitForCode(server, email);
  });
  const acceptJoinCode = (admin) =>
    admin.attempt(api.invitations.acceptJoinCode, { serviceId: workshop.id, code });

  test('makes the same user a citizen of both', async () => {
    expect((await acceptJoinCode(workshop.admin)).body).toEqual({ citizenName: 'Åse Friis' });
    expect(await getServiceNames(resident)).toEqual(['Home', 'Workshop']);
  });

  test('does not add the service to an already paired device', async () => {
    const device = await pairDevice(server, home.admin, home, resident);
    await acceptJoinCode(workshop.admin);
    expect(await getServiceNames(device)).toEqual(['Home']);
  });

  test('is refused after a code has been sent to another address', async () => {
    const input = { serviceId: home.id, citizenId: resident.id, email: createEmail() };
    await home.admin.call(api.invitations.sendJoinCode, input);
    expect((await acceptJoinCode(workshop.admin)).body.fields).toEqual({ code: 'revokedCode' });
  });

  test('is refused for an admin whom the code was not mailed to', async () => {
    const { body } = await acceptJoinCode(await workshop.add('staff', { isAdmin: true }));
    expect(body.fields).toEqual({ code: 'otherPersonsCode' });
    expect(await getServiceNames(resident)).toEqual(['Home']);
  });
});
