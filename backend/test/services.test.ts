import { addDays, api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addHomeWithAdmin, getMember, setTool } from './support/administration';
import { createMeal, signUp } from './support/dayTools';
import { titlesOf } from './support/home';
import { getMyDay, getOverview } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const getOwnMembership = async (person) => (await person.call(api.auth.me)).memberships[0];

describe('tools', () => {
  async function addHomeWithMealsOff() {
    const home = await addHomeWithAdmin(server);
    await signUp(home.citizen, api.meals, await createMeal(home));
    await setTool(home, 'meals', false);
    return home;
  }

  test('a tool that is off has no items on My day', async () => {
    const home = await addHomeWithMealsOff();
    expect((await getMyDay(home.citizen)).timeline).toEqual([]);
  });

  test('a tool that is switched on again has its data', async () => {
    const home = await addHomeWithMealsOff();
    await setTool(home, 'meals', true);
    expect(titlesOf((await getMyDay(home.citizen)).timeline)).toEqual(['Lasagne']);
  });

  test('concurrent changes to different tools are all stored', async () => {
    const home = await addHomeWithAdmin(server, { enabledTools: ['myDay', 'meals', 'news', 'gallery'] });
    await Promise.all(['meals', 'news', 'gallery'].map((tool) => setTool(home, tool, false)));
    expect((await getOwnMembership(home.citizen)).enabledTools).toEqual(['myDay']);
  });
});

describe('departments', () => {
  const createDepartment = ({ admin, service }, name, id = randomUUID()) =>
    admin.attempt(api.services.createDepartment, { id, serviceId: service.id, name });

  async function listDepartmentNames({ admin }) {
    return (await getOwnMembership(admin)).departments.map(({ name }) => name);
  }

  test('a retried create makes one department', async () => {
    const home = await addHomeWithAdmin(server);
    const id = randomUUID();
    const replies = await Promise.all([
      createDepartment(home, 'Garden', id),
      createDepartment(home, 'Garden', id),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect(await listDepartmentNames(home)).toEqual(['Garden']);
  });

  test('a name that differs only in case and spaces is refused', async () => {
    const home = await addHomeWithAdmin(server);
    await createDepartment(home, 'Østfløjen');
    expect((await createDepartment(home, ' ØSTFLØJEN ')).body.fields).toEqual({ name: 'duplicateName' });
  });

  test('a rename may change only the letter case', async () => {
    const home = await addHomeWithAdmin(server);
    const { id } = await home.service.addDepartment('garden');
    await home.admin.call(api.services.renameDepartment, { id, name: 'Garden' });
    expect(await listDepartmentNames(home)).toEqual(['Garden']);
  });

  test('deleting a department keeps its people in the service', async () => {
    const home = await addHomeWithAdmin(server);
    const { id } = await home.service.addDepartment('Garden');
    const citizen = await home.service.add('citizen', { departmentIds: [id] });
    await home.admin.call(api.services.removeDepartment, { id });
    expect((await getMember(home, citizen)).departmentIds).toEqual([]);
  });

  test.for([
    ['existing', TODAY],
    ['not yet generated', addDays(TODAY, 100)],
  ])('deleting a department moves its %s tasks to the whole service', async ([, date]) => {
    const home = await addHomeWithAdmin(server);
    const { id } = await home.service.addDepartment('Garden');
    await home.planTask({ departmentId: id, repeat: { freq: 'daily' } });
    await home.admin.call(api.services.removeDepartment, { id });
    expect((await getOverview(home.staff, { date })).tasks).toMatchObject([{ date, departmentId: null }]);
  });
});
