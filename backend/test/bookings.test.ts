import { addDays, api } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import {
  addCitizens,
  bookSlot,
  buildBookingInput,
  countResultCodes,
  createResource,
  listNotificationKinds,
  toInstant,
} from './support/dayTools';
import { addHome } from './support/home';
import { getMyDay, TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

async function createHomeWithResource(serviceOptions) {
  const home = await addHome(server, serviceOptions);
  const resource = await createResource(home);
  return {
    ...home,
    resource,
    attemptBooking: (person, startsAt) =>
      person.attempt(api.bookings.create, buildBookingInput(resource, startsAt)),
    async listTakenSlots(person) {
      const { items } = await person.call(api.resources.listSlots, { id: resource.id, date: TODAY });
      return items.filter(({ taken }) => taken);
    },
    async listOwnBookings(person) {
      const { items } = await person.call(api.bookings.listOwn, { serviceId: home.service.id });
      return items;
    },
  };
}

describe('booking a slot', () => {
  test("the booking appears on My day with the resource's name and picture", async () => {
    const { citizen, resource } = await createHomeWithResource();
    await bookSlot(citizen, resource, '10:00');
    expect((await getMyDay(citizen)).timeline).toMatchObject([
      { type: 'booking', title: 'Laundry', picture: 'booking', endsAt: toInstant('11:00') },
    ]);
  });

  test('a repeated request stores one booking', async () => {
    const { citizen, resource, listOwnBookings } = await createHomeWithResource();
    const input = buildBookingInput(resource, toInstant('10:00'));
    await Promise.all([citizen.call(api.bookings.create, input), citizen.call(api.bookings.create, input)]);
    expect(await listOwnBookings(citizen)).toMatchObject([{ id: input.id, resource: { name: 'Laundry' } }]);
  });

  test('of 20 simultaneous requests for one slot, 1 succeeds and 19 get TAKEN', async () => {
    const home = await createHomeWithResource();
    const citizens = await addCitizens(home, 20);
    const responses = await Promise.all(
      citizens.map((citizen) => home.attemptBooking(citizen, toInstant('10:00'))),
    );
    expect(countResultCodes(responses)).toEqual({ OK: 1, TAKEN: 19 });
  });

  test('another citizen sees the slot as taken, without its holder', async () => {
    const { service, citizen, resource, listTakenSlots } = await createHomeWithResource();
    const { startsAt, endsAt } = await bookSlot(citizen, resource, '10:00');
    expect(await listTakenSlots(await service.add('citizen'))).toEqual([
      { startsAt, endsAt, taken: true, booking: null },
    ]);
  });

  test('the SQL function for booked times returns nothing to a relative', async () => {
    const { service, citizen, resource } = await createHomeWithResource();
    await bookSlot(citizen, resource, '10:00');
    const relative = await service.add('relative', { citizens: [citizen] });
    const sql = 'SELECT * FROM app.list_booked_times($id, tstzrange(NULL, NULL))';
    expect(await server.queryAs(citizen, sql, { id: resource.id })).toHaveLength(1);
    expect(await server.queryAs(relative, sql, { id: resource.id })).toEqual([]);
  });

  test("staff see the slot's holder", async () => {
    const { staff, citizen, resource, listTakenSlots } = await createHomeWithResource();
    const { id } = await bookSlot(citizen, resource, '10:00');
    expect(await listTakenSlots(staff)).toMatchObject([{ booking: { id, displayName: 'Jonas Lind' } }]);
  });
});

describe('after 10:00–11:00 is booked and the slots change to 90 minutes', () => {
  async function createHomeWithChangedSlots() {
    const home = await createHomeWithResource();
    await bookSlot(home.staff, home.resource, '10:00');
    await home.staff.call(api.resources.update, { ...home.resource, slotMinutes: 90 });
    return home;
  }

  test('the booking keeps its times', async () => {
    const { staff, listOwnBookings } = await createHomeWithChangedSlots();
    expect(await listOwnBookings(staff)).toMatchObject([
      { startsAt: toInstant('10:00'), endsAt: toInstant('11:00') },
    ]);
  });

  test('the 09:30 slot is taken', async () => {
    const { citizen, listTakenSlots, attemptBooking } = await createHomeWithChangedSlots();
    expect(await listTakenSlots(citizen)).toMatchObject([{ startsAt: toInstant('09:30') }]);
    expect((await attemptBooking(citizen, toInstant('09:30'))).body.code).toBe('TAKEN');
  });
});

describe('a weekly limit of 2', () => {
  test('of three simultaneous requests by one person, one gets LIMIT', async () => {
    const { citizen, attemptBooking, listOwnBookings } = await createHomeWithResource();
    const responses = await Promise.all(
      ['10:00', '11:00', '12:00'].map((time) => attemptBooking(citizen, toInstant(time))),
    );
    expect(countResultCodes(responses)).toEqual({ OK: 2, LIMIT: 1 });
    expect(await listOwnBookings(citizen)).toHaveLength(2);
  });

  test('bookings of another resource do not count', async () => {
    const home = await createHomeWithResource();
    const otherResource = await createResource(home, { name: 'Game console' });
    for (const time of ['10:00', '11:00']) await bookSlot(home.citizen, otherResource, time);
    expect((await home.attemptBooking(home.citizen, toInstant('12:00'))).status).toBe(200);
  });

  test.for([
    {
      name: 'ISO week 53 spans two years',
      active: ['2026-12-28T09:00:00Z', '2026-12-31T09:00:00Z'],
      requested: '2027-01-02T09:00:00Z',
      expectedCode: 'LIMIT',
    },
    {
      name: 'a week starts at local midnight',
      active: ['2026-12-28T09:00:00Z', '2026-12-31T09:00:00Z'],
      requested: '2027-01-03T23:00:00Z',
      expectedCode: 'OK',
    },
    {
      name: 'a 167-hour week ends on Sunday',
      cancelled: ['2027-03-23T09:00:00Z'],
      active: ['2027-03-22T09:00:00Z', '2027-03-28T22:00:00Z'],
      requested: '2027-03-25T09:00:00Z',
      expectedCode: 'OK',
    },
    {
      name: 'a week spans two months',
      timeZone: 'Atlantic/Faroe',
      active: ['2027-05-31T09:00:00Z', '2027-06-01T09:00:00Z'],
      requested: '2027-06-04T09:00:00Z',
      expectedCode: 'LIMIT',
    },
  ])('$name', async ({ timeZone = 'Europe/Copenhagen', cancelled = [], active, requested, expectedCode }) => {
    server.clock.set(Date.parse(active[0]) - 1);
    const { staff, citizen, resource, attemptBooking } = await createHomeWithResource({ timeZone });
    await staff.call(api.resources.update, { ...resource, openFrom: '00:00', openTo: '24:00' });
    for (const startsAt of cancelled) {
      const { id } = await citizen.call(api.bookings.create, buildBookingInput(resource, startsAt));
      await citizen.call(api.bookings.cancel, { id });
    }
    for (const startsAt of active)
      await citizen.call(api.bookings.create, buildBookingInput(resource, startsAt));

    const { body } = await attemptBooking(citizen, requested);
    expect(body.code ?? 'OK').toBe(expectedCode);
  });
});

describe('cancelling a booking', () => {
  test('the slot can be booked again', async () => {
    const { staff, citizen, resource, attemptBooking } = await createHomeWithResource();
    const { id, startsAt } = await bookSlot(citizen, resource, '10:00');
    await citizen.call(api.bookings.cancel, { id });
    expect((await attemptBooking(staff, startsAt)).status).toBe(200);
  });

  test('it is refused from the start time', async () => {
    const { citizen, resource } = await createHomeWithResource();
    const { id, startsAt } = await bookSlot(citizen, resource, '10:00');
    server.clock.set(startsAt);
    const { body } = await citizen.attempt(api.bookings.cancel, { id });
    expect(body).toMatchObject({ code: 'CLOSED', fields: { id: 'bookingStarted' } });
  });

  test('a cancellation by staff gives the citizen a told change and one notification', async () => {
    const { staff, citizen, resource } = await createHomeWithResource();
    const { id } = await bookSlot(citizen, resource, '10:00');
    await staff.call(api.bookings.cancel, { id });
    expect((await getMyDay(citizen)).changes).toMatchObject([{ itemType: 'booking', kind: 'removed' }]);
    expect(await listNotificationKinds(citizen)).toEqual(['bookingCancelled']);
  });
});

test('renaming a resource reaches its holders as a told change', async () => {
  const { staff, citizen, resource } = await createHomeWithResource();
  await bookSlot(citizen, resource, '10:00');
  await staff.call(api.resources.update, { ...resource, name: 'Washing machine' });
  expect((await getMyDay(citizen)).changes).toMatchObject([
    { kind: 'changed', after: { title: 'Washing machine' } },
  ]);
});

describe('deleting a resource', () => {
  test('future bookings are cancelled and a running one stays', async () => {
    const { staff, citizen, resource, listOwnBookings } = await createHomeWithResource();
    const runningBooking = await bookSlot(citizen, resource, '09:00');
    await bookSlot(citizen, resource, '12:00');
    server.clock.set(toInstant('09:30'));
    await staff.call(api.resources.remove, { id: resource.id });
    expect(await listOwnBookings(citizen)).toMatchObject([{ id: runningBooking.id }]);
  });

  test.for(['citizen', 'staff'])(
    'a holder with the role %s gets one notification for three bookings',
    async (role) => {
      const { service, staff, resource } = await createHomeWithResource();
      const holder = await service.add(role);
      for (const date of [TODAY, TOMORROW, addDays(TODAY, 30)])
        await bookSlot(holder, resource, '10:00', date);
      await staff.call(api.resources.remove, { id: resource.id });
      expect(await listNotificationKinds(holder)).toEqual(['bookingCancelled']);
    },
  );

  test('a citizen gets one told change for the bookings of the coming week', async () => {
    const { staff, citizen, resource } = await createHomeWithResource();
    for (const date of [TODAY, TOMORROW]) await bookSlot(citizen, resource, '10:00', date);
    await staff.call(api.resources.remove, { id: resource.id });
    expect((await getMyDay(citizen)).changes).toMatchObject([{ kind: 'removed', count: 2 }]);
  });

  test('it can no longer be listed or booked', async () => {
    const { service, staff, citizen, resource, attemptBooking } = await createHomeWithResource();
    await staff.call(api.resources.remove, { id: resource.id });
    expect((await citizen.call(api.resources.list, { serviceId: service.id })).items).toEqual([]);
    expect((await attemptBooking(citizen, toInstant('10:00'))).status).toBe(404);
  });
});
