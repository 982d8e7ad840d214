import { api } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { pairDevice } from './support/accounts';
import { getCallStatuses, getMissedCallNotifications, ringUser, sendEvent } from './support/calls';
import { connectHome, startActiveCall, startRingingCall } from './support/callScenarios';
import { addHome } from './support/home';
import { listen } from './support/listen';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();
const OFFER = { type: 'offer', sdp: 'v=0' };

const connectSecondDevice = async (person) => listen(server, await server.signIn(person.id));

describe('contacts', () => {
  async function getContacts(person, service) {
    const { items } = await person.call(api.calls.contacts, { serviceId: service.id });
    return items.map(({ displayName, shiftEndsAt }) => [displayName, shiftEndsAt]);
  }

  test('a citizen gets the staff, with those on shift first', async () => {
    const { service, citizen, staff, addShift } = await addHome(server);
    await addShift(await service.add('staff', { name: 'Anna Berg' }), TODAY, '15:00', '23:00');
    await addShift(staff, '2027-02-09', '23:00', '09:00');
    expect(await getContacts(citizen, service)).toEqual([
      ['Mette Holm', '2027-02-10T08:00:00.000Z'],
      ['Anna Berg', null],
    ]);
  });

  test('staff get only the citizens', async () => {
    const { service, citizen, staff } = await addHome(server);
    await service.add('relative', { citizens: [citizen] });
    expect(await getContacts(staff, service)).toEqual([['Jonas Lind', null]]);
  });

  test('shifts are omitted while the duty roster is switched off', async () => {
    const { service, citizen, staff, addShift } = await addHome(server, { enabledTools: ['calls'] });
    await addShift(staff, TODAY, '07:00', '15:00');
    expect(await getContacts(citizen, service)).toEqual([['Mette Holm', null]]);
  });
});

test('the ICE servers come from the settings', async () => {
  const { citizen } = await addHome(server);
  const iceServers = [{ urls: 'turn:turn.example', username: 'dagsro', credential: 'secret' }];
  server.runtime.settings.iceServers = iceServers;
  expect(await citizen.call(api.calls.iceServers)).toEqual({ items: iceServers });
});

describe('ringing', () => {
  test("the callee receives the caller's name", async () => {
    const { id, service, citizen, staffDevice } = await startRingingCall(server);
    const caller = { id: citizen.id, displayName: 'Jonas Lind', photoPath: null };
    await expect
      .poll(() => staffDevice.heard('call:ring'))
      .toContainEqual({ id, serviceId: service.id, caller });
  });

  test('staff can call a citizen', async () => {
    const { service, citizen, staffDevice } = await connectHome(server);
    await ringUser(staffDevice, service, citizen);
    expect(await getCallStatuses(server, service)).toEqual(['ringing']);
  });

  test('a device that connects during the ring receives it', async () => {
    const { id, staff } = await startRingingCall(server);
    const lateDevice = await connectSecondDevice(staff);
    await expect.poll(() => lateDevice.heard('call:ring')).toMatchObject([{ id }]);
  });

  test.for([
    ['citizen', 'citizen', 'INVALID'],
    ['staff', 'staff', 'INVALID'],
    ['staff', 'relative', 'INVALID'],
    ['citizen', 'relative', 'INVALID'],
    ['relative', 'staff', 'FORBIDDEN'],
    ['relative', 'citizen', 'FORBIDDEN'],
  ])('%s calling %s gives the refusal %s', async ([callerRole, calleeRole, expectedCode]) => {
    const { service, citizen } = await addHome(server);
    const addMember = (role) => service.add(role, { citizens: role === 'relative' ? [citizen] : [] });
    const device = await listen(server, await addMember(callerRole));
    expect((await ringUser(device, service, await addMember(calleeRole))).code).toBe(expectedCode);
  });

  test("a citizen cannot call another service's staff", async () => {
    const { service, citizenDevice } = await connectHome(server);
    const other = await addHome(server);
    expect((await ringUser(citizenDevice, service, other.staff)).code).toBe('INVALID');
    expect((await ringUser(citizenDevice, other.service, other.staff)).code).toBe('NOT_FOUND');
  });

  test('a call is refused while the tool is switched off', async () => {
    const { service, staff, citizenDevice } = await connectHome(server, { enabledTools: [] });
    expect((await ringUser(citizenDevice, service, staff)).code).toBe('TOOL_OFF');
  });
});

describe('busy', () => {
  test('a callee in a call is busy', async () => {
    const { service, staff } = await startActiveCall(server);
    const device = await listen(server, await service.add('citizen'));
    expect((await ringUser(device, service, staff)).code).toBe('BUSY');
  });

  test('a user in a call cannot start another on a second device', async () => {
    const { service, citizen } = await startActiveCall(server);
    const device = await connectSecondDevice(citizen);
    expect((await ringUser(device, service, await service.add('staff'))).code).toBe('ALREADY_IN_CALL');
  });

  test('one of eight concurrent calls to the same callee rings', async () => {
    const { service, staff } = await addHome(server);
    const devices = [];
    while (devices.length < 8) devices.push(await listen(server, await service.add('citizen')));
    const replies = await Promise.all(devices.map((device) => ringUser(device, service, staff)));
    expect(replies.filter(({ code }) => code === 'BUSY')).toHaveLength(7);
    expect(await getCallStatuses(server, service)).toEqual(['ringing']);
  });

  test('two users who call each other concurrently get one call', async () => {
    const { service, citizen, staff, citizenDevice, staffDevice } = await connectHome(server);
    await Promise.all([ringUser(citizenDevice, service, staff), ringUser(staffDevice, service, citizen)]);
    expect(await getCallStatuses(server, service)).toEqual(['ringing']);
  });
});

describe('answering and ending', () => {
  test('a decline reaches the caller and creates no notification', async () => {
    const { id, service, staff, citizenDevice, staffDevice } = await startRingingCall(server);
    await sendEvent(staffDevice, 'call:decline', { id });
    await expect.poll(() => citizenDevice.heard('call:decline')).toEqual([{ id }]);
    expect(await getCallStatuses(server, service)).toEqual(['declined']);
    expect(await getMissedCallNotifications(staff)).toEqual([]);
  });

  test('a hang-up reaches the peer', async () => {
    const { id, citizenDevice, staffDevice } = await startActiveCall(server);
    await sendEvent(staffDevice, 'call:end', { id });
    await expect.poll(() => citizenDevice.heard('call:end')).toEqual([{ id, status: 'ended' }]);
  });

  test('a device paired by another service gets no event of the call', async () => {
    const { service, staffDevice } = await connectHome(server);
    const citizen = await service.add('citizen', { email: null });
    const dayService = await server.addService();
    await dayService.admit(citizen, 'citizen');
    const dayServiceAdmin = await dayService.add('staff', { isAdmin: true });
    const device = await pairDevice(server, dayServiceAdmin, dayService, citizen);
    const listener = await listen(server, device);

    const { id } = await ringUser(staffDevice, service, citizen);
    expect(await sendEvent(staffDevice, 'call:end', { id })).toEqual({});

    // Events arrive in order, so this later event marks the end of the ones under test.
    await device.call(api.preferences.update, { userId: citizen.id, textSize: 'large' });
    await expect.poll(listener.topics).toEqual(['preferences']);
    expect(listener.events).toHaveLength(1);
  });

  test('the caller cannot accept their own call', async () => {
    const { id, citizenDevice } = await startRingingCall(server);
    expect((await sendEvent(citizenDevice, 'call:accept', { id })).code).toBe('FORBIDDEN');
  });

  test.for(['call:accept', 'call:decline', 'call:end', 'call:signal'])(
    '%s from a third user is refused',
    async (name) => {
      const { id, service } = await startActiveCall(server);
      const device = await listen(server, await service.add('staff', { isAdmin: true }));
      expect((await sendEvent(device, name, { id, signal: OFFER })).code).toBe('NOT_FOUND');
    },
  );
});

describe('a call accepted on one of two devices', () => {
  async function acceptOnFirstDevice() {
    const call = await startRingingCall(server);
    const secondDevice = await connectSecondDevice(call.staff);
    await sendEvent(call.staffDevice, 'call:accept', { id: call.id });
    return { ...call, secondDevice };
  }

  test('the second device stops ringing', async () => {
    const { id, secondDevice } = await acceptOnFirstDevice();
    await expect.poll(() => secondDevice.heard('call:accept')).toEqual([{ id }]);
  });

  test.for(['call:decline', 'call:end'])('a late %s from the second device changes nothing', async (name) => {
    const { id, service, secondDevice } = await acceptOnFirstDevice();
    await sendEvent(secondDevice, name, { id });
    expect(await getCallStatuses(server, service)).toEqual(['active']);
  });

  test.for([
    ['call:accept', 'NOT_FOUND'],
    ['call:signal', 'FORBIDDEN'],
  ])('%s from the second device is refused', async ([name, expectedCode]) => {
    const { id, secondDevice } = await acceptOnFirstDevice();
    expect((await sendEvent(secondDevice, name, { id, signal: OFFER })).code).toBe(expectedCode);
  });

  test('a signal reaches only the device that accepted', async () => {
    const { id, citizenDevice, staffDevice, secondDevice } = await acceptOnFirstDevice();
    await sendEvent(citizenDevice, 'call:signal', { id, signal: OFFER });
    await sendEvent(citizenDevice, 'call:end', { id });
    const devices = [citizenDevice, staffDevice, secondDevice];
    await expect.poll(() => devices.flatMap((device) => device.heard('call:end'))).toHaveLength(3);
    expect(devices.map((device) => device.heard('call:signal'))).toEqual([[], [{ id, signal: OFFER }], []]);
  });
});

describe('validation', () => {
  test.for(['call:ring', 'call:accept', 'call:decline', 'call:end', 'call:signal'])(
    '%s with a malformed payload is refused',
    async (name) => {
      const { citizenDevice } = await connectHome(server);
      for (const payload of [null, 'text', [], {}, { id: 7 }]) {
        expect((await sendEvent(citizenDevice, name, payload)).code).toBe('INVALID');
      }
    },
  );

  test('an oversized signal is refused', async () => {
    const { id, citizenDevice } = await startActiveCall(server);
    const signal = { type: 'offer', sdp: 'x'.repeat(100_001) };
    expect((await sendEvent(citizenDevice, 'call:signal', { id, signal })).code).toBe('INVALID');
  });
});
