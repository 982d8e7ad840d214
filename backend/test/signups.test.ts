// The sign-up rules that meals and activities share.
import { addDays, api } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { buildActivityInput, buildMealInput, signUp, toInstant } from './support/dayTools';
import { addHome } from './support/home';
import { listen } from './support/listen';
import { getMyDay, TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

describe.for([
  { itemType: 'meal', subject: 'meals', buildInput: buildMealInput, startTime: '18:00' },
  { itemType: 'activity', subject: 'activities', buildInput: buildActivityInput, startTime: '15:00' },
])('$subject', ({ itemType, subject, buildInput, startTime }) => {
  const subjectApi = api[subject];

  async function createHomeWithItem(overrides) {
    const home = await addHome(server);
    const input = buildInput(home, overrides);
    const item = await home.staff.call(subjectApi.create, input);
    const setSignup = (person, signup) => person.attempt(subjectApi.setSignup, { id: item.id, ...signup });
    const getItem = (person) => person.call(subjectApi.get, { id: item.id });
    const updateItem = (changes) =>
      home.staff.attempt(subjectApi.update, { ...input, version: 1, ...changes });
    return { ...home, input, item, setSignup, getItem, updateItem };
  }

  test('a repeated create request stores one row', async () => {
    const { service, staff, input } = await createHomeWithItem();
    await staff.call(subjectApi.create, input);
    expect((await staff.call(subjectApi.list, { serviceId: service.id })).items).toHaveLength(1);
  });

  test('an edit from an outdated version is refused', async () => {
    const { updateItem } = await createHomeWithItem();
    await updateItem({ description: 'First edit' });
    expect((await updateItem({ description: 'Second edit' })).body.code).toBe('STALE');
  });

  test('a sign-up appears on My day with the default picture', async () => {
    const { citizen, item } = await createHomeWithItem();
    await signUp(citizen, subjectApi, item);
    expect((await getMyDay(citizen)).timeline).toMatchObject([
      { type: itemType, id: item.id, picture: itemType },
    ]);
  });

  test("a citizen's count includes other people's sign-ups", async () => {
    const { staff, citizen, item, getItem } = await createHomeWithItem();
    await signUp(staff, subjectApi, item);
    expect(await getItem(citizen)).toMatchObject({ signupCount: 1, signedUp: false });
  });

  test('two simultaneous sign-ups by one person count once', async () => {
    const { citizen, item, getItem } = await createHomeWithItem();
    await Promise.all([signUp(citizen, subjectApi, item), signUp(citizen, subjectApi, item)]);
    expect(await getItem(citizen)).toMatchObject({ signupCount: 1, signedUp: true });
  });

  test("withdrawing removes only the caller's sign-up", async () => {
    const { staff, citizen, item, setSignup } = await createHomeWithItem();
    await signUp(staff, subjectApi, item);
    await signUp(citizen, subjectApi, item);
    expect((await setSignup(staff, { signedUp: false })).body).toMatchObject({
      signupCount: 1,
      signedUp: false,
    });
  });

  test('a sign-up at the deadline is refused and stores nothing', async () => {
    const { citizen, setSignup, getItem } = await createHomeWithItem({ deadlineTime: '10:00' });
    server.clock.set(toInstant('10:00'));
    expect(await setSignup(citizen, { signedUp: true })).toMatchObject({
      status: 409,
      body: { code: 'CLOSED' },
    });
    expect((await getItem(citizen)).signupCount).toBe(0);
  });

  test('a withdrawal at the deadline is refused', async () => {
    const { citizen, item, setSignup } = await createHomeWithItem({ deadlineTime: '10:00' });
    await signUp(citizen, subjectApi, item);
    server.clock.set(toInstant('10:00'));
    expect((await setSignup(citizen, { signedUp: false })).body.code).toBe('CLOSED');
  });

  test('without a deadline, sign-up closes at the start', async () => {
    const { staff, citizen, setSignup } = await createHomeWithItem();
    server.clock.set(Date.parse(toInstant(startTime)) - 1);
    expect((await setSignup(citizen, { signedUp: true })).status).toBe(200);
    server.clock.advance(1);
    expect((await setSignup(staff, { signedUp: true })).body.code).toBe('CLOSED');
  });

  test('the deadline also applies when staff sign a citizen up', async () => {
    const { staff, citizen, setSignup } = await createHomeWithItem({ deadlineTime: '07:00' });
    expect((await setSignup(staff, { userId: citizen.id, signedUp: true })).body.code).toBe('CLOSED');
  });

  test.for(['staff', 'relative'])('staff cannot sign up another member with the role %s', async (role) => {
    const { service, staff, setSignup } = await createHomeWithItem();
    const member = await service.add(role);
    const { body } = await setSignup(staff, { userId: member.id, signedUp: true });
    expect(body.fields).toEqual({ userId: 'notCitizen' });
  });

  test.for([
    [{ deadlineTime: '23:00' }, { deadlineTime: 'deadlineAfterStart' }],
    [{ deadlineDate: TOMORROW, deadlineTime: '08:00' }, { deadlineDate: 'deadlineAfterStart' }],
    [{ deadlineDate: TODAY }, { deadlineTime: 'required' }],
  ])('the deadline %j is refused', async ([deadline, expectedFields]) => {
    const home = await addHome(server);
    const { body } = await home.staff.attempt(subjectApi.create, buildInput(home, deadline));
    expect(body.fields).toEqual(expectedFields);
  });

  test('a sign-up by staff reaches the citizen as a told change', async () => {
    const { staff, citizen, setSignup } = await createHomeWithItem();
    await setSignup(staff, { userId: citizen.id, signedUp: true });
    expect((await getMyDay(citizen)).changes).toMatchObject([{ itemType, kind: 'added' }]);
  });

  test('signing up again dismisses the told change about a withdrawal by staff', async () => {
    const { staff, citizen, item, setSignup } = await createHomeWithItem();
    await signUp(citizen, subjectApi, item);
    await setSignup(staff, { userId: citizen.id, signedUp: false });
    expect((await getMyDay(citizen)).changes).toMatchObject([{ kind: 'removed' }]);
    await signUp(citizen, subjectApi, item);
    expect((await getMyDay(citizen)).changes).toEqual([]);
  });

  test('a move is told only to the citizens who are signed up', async () => {
    const { service, citizen, item, updateItem } = await createHomeWithItem();
    const otherCitizen = await service.add('citizen');
    await signUp(citizen, subjectApi, item);
    await updateItem({ date: TOMORROW });
    expect((await getMyDay(citizen)).changes).toMatchObject([
      { itemType, kind: 'moved', before: { date: TODAY }, after: { date: TOMORROW } },
    ]);
    expect((await getMyDay(otherCitizen)).changes).toEqual([]);
  });

  test('a second move is told to each citizen from the date that they last saw', async () => {
    const { service, citizen, item, updateItem } = await createHomeWithItem();
    const laterCitizen = await service.add('citizen');
    await signUp(citizen, subjectApi, item);
    await updateItem({ date: TOMORROW });
    await signUp(laterCitizen, subjectApi, item);
    await updateItem({ version: 2, date: addDays(TOMORROW, 1) });
    expect((await getMyDay(citizen)).changes).toMatchObject([{ before: { date: TODAY } }]);
    expect((await getMyDay(laterCitizen)).changes).toMatchObject([{ before: { date: TOMORROW } }]);
  });

  test('a deletion replaces the item on My day with a told change', async () => {
    const { staff, citizen, item } = await createHomeWithItem();
    await signUp(citizen, subjectApi, item);
    await staff.call(subjectApi.remove, { id: item.id });
    expect(await getMyDay(citizen)).toMatchObject({ timeline: [], changes: [{ itemType, kind: 'removed' }] });
  });

  test('staff list the participants in the alphabetical order of the service', async () => {
    const { service, staff, item } = await createHomeWithItem();
    for (const name of ['Åse', 'Zara', 'bo'])
      await signUp(await service.add('citizen', { name }), subjectApi, item);
    const { items } = await staff.call(subjectApi.listSignups, { id: item.id });
    expect(items.map(({ displayName }) => displayName)).toEqual(['bo', 'Zara', 'Åse']);
  });

  test('a sign-up reaches other citizens as an event that names nobody', async () => {
    const { service, citizen, item } = await createHomeWithItem();
    const listener = await listen(server, await service.add('citizen'));
    await signUp(citizen, subjectApi, item);
    await expect
      .poll(() => listener.heard('changed'))
      .toEqual([{ topic: subject, serviceId: service.id, ids: [item.id] }]);
  });
});
