import { addDays, api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  addHomeWithAdmin,
  getMember,
  getNames,
  listServiceIds,
  removeMember,
  updateMember,
} from './support/administration';
import { TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

describe('a citizen without email', () => {
  const createCitizen = ({ admin, service }, fields) =>
    admin.attempt(api.members.createCitizen, {
      id: randomUUID(),
      serviceId: service.id,
      displayName: 'Erik Dam',
      ...fields,
    });

  async function listCitizenNames({ admin, service }) {
    return getNames((await admin.call(api.members.list, { serviceId: service.id, role: 'citizen' })).items);
  }

  test('is created with departments and assigned staff', async () => {
    const home = await addHomeWithAdmin(server);
    const departmentIds = [(await home.service.addDepartment('Garden')).id];
    const { body } = await createCitizen(home, { departmentIds, assignedStaffIds: [home.staff.id] });
    expect(await getMember(home, body)).toMatchObject({
      displayName: 'Erik Dam',
      role: 'citizen',
      email: null,
      departmentIds,
      assignedStaff: [{ id: home.staff.id }],
    });
  });

  test('is created once when the request is sent twice', async () => {
    const home = await addHomeWithAdmin(server);
    const id = randomUUID();
    const replies = await Promise.all([createCitizen(home, { id }), createCitizen(home, { id })]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect(await listCitizenNames(home)).toEqual(['Erik Dam', 'Jonas Lind']);
  });

  test('is not created when the assigned staff are invalid', async () => {
    const home = await addHomeWithAdmin(server);
    const { body } = await createCitizen(home, { assignedStaffIds: [home.citizen.id] });
    expect(body.fields).toEqual({ assignedStaffIds: 'notStaff' });
    expect(await listCitizenNames(home)).toEqual(['Jonas Lind']);
  });

  test("cannot take the id of another service's user", async () => {
    const home = await addHomeWithAdmin(server);
    const otherHome = await addHomeWithAdmin(server);
    expect((await createCitizen(home, { id: otherHome.citizen.id })).status).toBe(409);
    expect(await listServiceIds(otherHome.citizen)).toEqual([otherHome.service.id]);
  });
});

describe('editing a membership', () => {
  test('stores the job title, departments, admin flag and end date', async () => {
    const home = await addHomeWithAdmin(server);
    const { id } = await home.service.addDepartment('Garden');
    const changes = { jobTitle: 'Substitute', departmentIds: [id], isAdmin: true, endDate: TOMORROW };
    await updateMember(home, home.staff, changes);
    expect(await getMember(home, home.staff)).toMatchObject(changes);
  });

  test("replaces a citizen's assigned staff", async () => {
    const home = await addHomeWithAdmin(server);
    await updateMember(home, home.citizen, { assignedStaffIds: [home.admin.id] });
    await updateMember(home, home.citizen, { assignedStaffIds: [home.staff.id] });
    expect(getNames((await getMember(home, home.citizen)).assignedStaff)).toEqual(['Mette Holm']);
  });

  test("removing one of a relative's links hides that citizen from them", async () => {
    const home = await addHomeWithAdmin(server);
    const sibling = await home.service.add('citizen');
    const relative = await home.service.add('relative', { citizens: [home.citizen, sibling] });
    await updateMember(home, relative, { linkedCitizenIds: [sibling.id] });
    const { items } = await relative.call(api.profiles.list, { serviceId: home.service.id, role: 'citizen' });
    expect(items).toMatchObject([{ id: sibling.id }]);
  });

  test('is refused from an old version', async () => {
    const home = await addHomeWithAdmin(server);
    const { version } = await getMember(home, home.staff);
    await updateMember(home, home.staff, { jobTitle: 'Cook' });
    expect((await updateMember(home, home.staff, { version, jobTitle: 'Driver' })).body.code).toBe('STALE');
  });

  test.for([
    ['an admin flag for a citizen', { isAdmin: true }, { isAdmin: 'staffOnly' }],
    ['a past end date', { endDate: addDays(TODAY, -1) }, { endDate: 'pastEndDate' }],
    ['an end date with a mistyped year', { endDate: '2207-02-10' }, { endDate: 'tooFarAhead:3' }],
  ])('refuses %s', async ([, changes, expectedFields]) => {
    const home = await addHomeWithAdmin(server);
    expect((await updateMember(home, home.citizen, changes)).body.fields).toEqual(expectedFields);
  });
});

describe.for([
  ['removed', removeMember],
  ['unflagged', (home, member) => updateMember(home, member, { isAdmin: false })],
  ['given an end date', (home, member) => updateMember(home, member, { endDate: TOMORROW })],
])('an admin being %s', ([, revokeAdmin]) => {
  async function countPermanentAdmins({ service }) {
    const { rowCount } = await server.runtime.libraryPool.query(
      'SELECT FROM memberships WHERE service_id = $1 AND is_admin AND ends_at IS NULL',
      [service.id],
    );
    return rowCount;
  }

  test('is refused for the last admin', async () => {
    const home = await addHomeWithAdmin(server);
    expect((await revokeAdmin(home, home.admin)).body.code).toBe('LAST_ADMIN');
  });

  test('is refused when the only other admin has an end date', async () => {
    const home = await addHomeWithAdmin(server);
    await updateMember(home, home.staff, { isAdmin: true, endDate: TOMORROW });
    expect((await revokeAdmin(home, home.admin)).body.code).toBe('LAST_ADMIN');
  });

  test('is accepted when another admin remains', async () => {
    const home = await addHomeWithAdmin(server);
    await updateMember(home, home.staff, { isAdmin: true });
    expect((await revokeAdmin(home, home.admin)).status).toBe(200);
  });

  test('leaves one admin when all five request it concurrently', async () => {
    const service = await server.addService();
    const admins = await Promise.all(
      Array.from({ length: 5 }, () => service.add('staff', { isAdmin: true })),
    );
    await Promise.all(admins.map((admin) => revokeAdmin({ service, admin }, admin)));
    expect(await countPermanentAdmins({ service })).toBe(1);
  });
});
