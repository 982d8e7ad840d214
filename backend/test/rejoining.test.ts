import { api } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { acceptInvitation, sendInvitation } from './support/accounts';
import { addHomeWithAdmin, removeMember } from './support/administration';
import { addArchiveFile, findSignedUrls } from './support/files';
import { useServer } from './support/useServer';

const server = await useServer();

/** Ends the membership of `home.staff`, who then accepts an invitation with the fields of `invitation`. */
async function rejoinStaff(home, invitation) {
  const { admin, service, staff } = home;
  await removeMember(home, staff);
  const { code } = await sendInvitation(server, admin, service, { ...invitation, email: staff.email });
  expect((await acceptInvitation(server, code, { password: staff.password })).status).toBe(200);
}

describe("a staff member who put a file in a citizen's archive and rejoins as a citizen", () => {
  async function rejoinAfterUpload() {
    const home = { ...(await addHomeWithAdmin(server)), server };
    const file = await addArchiveFile(home, home.staff, { ownerUserId: home.citizen.id });
    await rejoinStaff(home, { role: 'citizen' });
    return { formerStaff: home.staff, file };
  }

  test('cannot read the file', async () => {
    const { formerStaff, file } = await rejoinAfterUpload();
    expect(await findSignedUrls(formerStaff, file.path)).toBeUndefined();
  });

  test('cannot delete the file', async () => {
    const { formerStaff, file } = await rejoinAfterUpload();
    expect((await formerStaff.attempt(api.archive.remove, { id: file.id })).status).toBe(404);
  });
});

test('a reopened task goes to the pool if its assignee has rejoined as a relative', async () => {
  const home = await addHomeWithAdmin(server);
  const { id } = await home.planTask({ assigneeUserId: home.staff.id });
  await home.staff.call(api.tasks.setStatus, { id, status: 'done' });
  await rejoinStaff(home, { role: 'relative', citizenId: home.citizen.id });
  const task = await home.admin.call(api.tasks.setStatus, { id, status: 'open' });
  expect(task.assigneeUserId).toBeNull();
});

test("a relative's invitation for a second citizen stays valid when the first citizen leaves", async () => {
  const home = await addHomeWithAdmin(server);
  const { service, admin, citizen } = home;
  const { email, password } = await service.add('relative', { citizens: [citizen] });
  const sibling = await service.add('citizen');
  const { code } = await sendInvitation(server, admin, service, { email, citizenId: sibling.id });
  await removeMember(home, citizen);
  expect((await acceptInvitation(server, code, { password })).status).toBe(200);
});

test('a removed relative cannot rejoin with an earlier invitation', async () => {
  const home = await addHomeWithAdmin(server);
  const { service, admin, citizen } = home;
  const relative = await service.add('relative', { citizens: [citizen] });
  const sibling = await service.add('citizen');
  const { code } = await sendInvitation(server, admin, service, {
    email: relative.email,
    citizenId: sibling.id,
  });
  await removeMember(home, relative);
  const { body } = await acceptInvitation(server, code, { password: relative.password });
  expect(body.fields).toEqual({ code: 'revokedCode' });
});
