import { api, MINUTE_MS } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { addHome, stepsCalled } from './support/home';
import { getMyDay, getOverview, listHistoryKinds, TOMORROW } from './support/planQueries';
import { NOW } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const setStatus = (person, id, status, input) =>
  person.attempt(api.tasks.setStatus, { id, status, ...input });

async function createPoolTask(input) {
  const home = await addHome(server);
  const colleague = await home.service.add('staff', { name: 'Ali Karim' });
  const { id } = await home.planTask(input);
  return { ...home, colleague, id };
}

async function createRoutine() {
  const home = await addHome(server);
  const { id, steps } = await home.planTask({
    assigneeUserId: home.citizen.id,
    steps: stepsCalled('Wash', 'Dress'),
  });
  const setStep = (index, done) =>
    home.citizen.call(api.tasks.setStep, { id, stepId: steps[index].id, done });
  return { ...home, id, setStep };
}

describe('outcomes', () => {
  test('"done" sent twice completes one occurrence once', async () => {
    const { staff, id } = await createPoolTask({ repeat: { freq: 'daily' } });
    await setStatus(staff, id, 'done');
    server.clock.advance(MINUTE_MS);
    expect((await setStatus(staff, id, 'done')).body.doneAt).toBe(NOW);
    expect(await listHistoryKinds(staff, id)).toEqual(['created', 'done']);
    expect((await getOverview(staff, { date: TOMORROW })).tasks).toMatchObject([{ status: 'open' }]);
  });

  test('two concurrent ticks both succeed and return the same name', async () => {
    const { staff, colleague, id } = await createPoolTask();
    const [first, second] = await Promise.all([
      setStatus(staff, id, 'done'),
      setStatus(colleague, id, 'done'),
    ]);
    expect(first).toMatchObject({ status: 200, body: { status: 'done', doneByName: expect.any(String) } });
    expect(second).toEqual(first);
  });

  test('a skip for another reason requires a note', async () => {
    const { staff, id } = await createPoolTask();
    expect((await setStatus(staff, id, 'skipped', { skipReason: 'other' })).body.fields).toEqual({
      note: 'required',
    });
  });

  test('a tick does not overwrite a skip', async () => {
    const { staff, colleague, id } = await createPoolTask();
    await setStatus(staff, id, 'skipped', { skipReason: 'declined' });
    expect((await setStatus(colleague, id, 'done')).body.code).toBe('TASK_CLOSED');
  });

  test.for([
    ['skip with a different note', 'skipped', { skipReason: 'declined', note: 'She was ill' }],
    ['skip with a different reason', 'skipped', { skipReason: 'notNeeded' }],
    ['cancellation with a different note', 'cancelled', { note: 'She was ill' }],
  ])('a second %s is refused', async ([, status, input]) => {
    const { staff, colleague, id } = await createPoolTask();
    await setStatus(staff, id, status, { skipReason: 'declined', note: 'Not today' });
    expect((await setStatus(colleague, id, status, input)).body.code).toBe('TASK_CLOSED');
  });

  test('a retried skip succeeds and is recorded once', async () => {
    const { staff, id } = await createPoolTask();
    const input = { skipReason: 'other', note: 'She was ill' };
    await setStatus(staff, id, 'skipped', input);
    expect((await setStatus(staff, id, 'skipped', input)).status).toBe(200);
    expect(await listHistoryKinds(staff, id)).toEqual(['created', 'skipped']);
  });

  test('a citizen cannot skip a task', async () => {
    const { citizen, id } = await createRoutine();
    expect((await setStatus(citizen, id, 'skipped', { skipReason: 'notNeeded' })).status).toBe(403);
  });

  test("a tick for a citizen records the staff member's name", async () => {
    const { staff, citizen, id } = await createRoutine();
    await setStatus(staff, id, 'done');
    expect((await getMyDay(citizen)).tasks).toMatchObject([{ status: 'done', doneByName: staff.name }]);
  });
});

describe('steps', () => {
  test('the last step completes the task', async () => {
    const { setStep } = await createRoutine();
    expect(await setStep(0, true)).toMatchObject({ status: 'open', stepsDone: 1 });
    expect(await setStep(1, true)).toMatchObject({ status: 'done', stepsDone: 2 });
  });

  test('undoing a step reopens a completed task', async () => {
    const { setStep } = await createRoutine();
    await setStep(0, true);
    await setStep(1, true);
    expect(await setStep(0, false)).toMatchObject({
      status: 'open',
      steps: [{ done: false }, { done: true }],
    });
  });

  test('an edit keeps completed steps', async () => {
    const { id, citizen, setStep, editTask } = await createRoutine();
    await setStep(0, true);
    await editTask(id, { title: 'Morning' });
    expect((await getMyDay(citizen)).tasks).toMatchObject([{ title: 'Morning', stepsDone: 1 }]);
  });
});

describe('history', () => {
  test('an undo is appended, not erased', async () => {
    const { staff, id } = await createPoolTask();
    await setStatus(staff, id, 'done');
    await setStatus(staff, id, 'open');
    expect(await listHistoryKinds(staff, id)).toEqual(['created', 'done', 'reopened']);
  });

  test.for(["UPDATE task_events SET kind = 'done'", 'DELETE FROM task_events'])(
    "%s is refused even for the tables' owner",
    async (sql) => {
      await expect(server.runtime.libraryPool.query(sql)).rejects.toThrow('History cannot be rewritten');
    },
  );

  test('a deleted task keeps its completion record', async () => {
    const { staff, id } = await createPoolTask();
    await setStatus(staff, id, 'done');
    await staff.call(api.tasks.remove, { id });
    expect((await getOverview(staff)).tasks).toEqual([]);
    expect(await listHistoryKinds(staff, id)).toEqual(['created', 'done', 'deleted']);
  });
});

describe('assignment', () => {
  test('of two concurrent takes, one succeeds and the other names the holder', async () => {
    const { staff, colleague, id } = await createPoolTask();
    const replies = await Promise.all(
      [staff, colleague].map((person) => person.call(api.tasks.take, { ids: [id] })),
    );
    const { people } = await staff.call(api.tasks.get, { id });
    expect(replies.flatMap(({ refused }) => refused)).toMatchObject([
      { id, holderName: people[0].displayName },
    ]);
  });

  test('reassigning several tasks sends one notification', async () => {
    const { staff, colleague, id, planTask } = await createPoolTask();
    const secondTask = await planTask();
    await staff.call(api.tasks.assign, { ids: [id, secondTask.id], assigneeUserId: colleague.id });
    const { items } = await colleague.call(api.notifications.list);
    expect(items).toMatchObject([{ kind: 'taskAssigned', params: { count: 2, byName: staff.name } }]);
  });

  test('a task that is given back can be taken by a colleague', async () => {
    const { staff, colleague, id } = await createPoolTask();
    await staff.call(api.tasks.take, { ids: [id] });
    await staff.call(api.tasks.assign, { ids: [id], assigneeUserId: null });
    await colleague.call(api.tasks.take, { ids: [id] });
    expect(await listHistoryKinds(staff, id)).toEqual(['created', 'taken', 'givenBack', 'taken']);
  });

  test('a staff task cannot be assigned to a citizen', async () => {
    const { staff, citizen, id } = await createPoolTask();
    expect((await staff.attempt(api.tasks.assign, { ids: [id], assigneeUserId: citizen.id })).status).toBe(
      422,
    );
  });
});
