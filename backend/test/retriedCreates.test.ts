import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { uploadFile } from '../../dev/support/uploadFile';
import { addHomeWithAdmin } from './support/administration';
import { buildPostInput } from './support/community';
import { buildActivityInput, buildMealInput, buildResourceInput, buildShiftInput } from './support/dayTools';
import { TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

const buildArchiveInput = async ({ admin }) => ({ ownerUserId: null, path: await uploadFile(server, admin) });
const buildAwayInput = ({ citizen }) => ({ citizenId: citizen.id, from: TODAY, to: TODAY });
const buildInvitationInput = () => ({ role: 'staff', email: 'typo@people.example' });

describe.for([
  ['an activity', api.activities.create, buildActivityInput, { capacity: 4 }],
  ['an album', api.gallery.createAlbum, () => ({ title: 'Zoo' }), { visibility: 'relatives' }],
  ['an appointment', api.appointments.create, (home) => home.appointmentInput(), { startTime: '10:30' }],
  ['an archive file', api.archive.create, buildArchiveInput, { visibility: 'relatives' }],
  ['an away period', api.away.create, buildAwayInput, { to: TOMORROW }],
  ['a citizen', api.members.createCitizen, () => ({ displayName: 'Bo' }), { displayName: 'Bo Dam' }],
  ['a department', api.services.createDepartment, () => ({ name: 'East' }), { name: 'West' }],
  ['a group', api.groups.create, () => ({ name: 'Choir', memberIds: [] }), { name: 'Band' }],
  ['a handover note', api.handover.addNote, () => ({ body: 'Quiet day' }), { body: 'Busy day' }],
  ['an invitation', api.invitations.create, buildInvitationInput, { email: 'fixed@people.example' }],
  ['a meal', api.meals.create, buildMealInput, { allergens: ['nuts'] }],
  ['a news post', api.news.create, buildPostInput, { visibility: 'relatives' }],
  ['a resource', api.resources.create, buildResourceInput, { slotMinutes: 30 }],
  ['a shift', api.shifts.create, buildShiftInput, { endTime: '16:00' }],
  ['a task', api.tasks.create, (home) => home.taskInput(), { important: true }],
])('a retry of the request that created %s', ([, endpoint, buildInput, edits]) => {
  async function createAndRetry(changes) {
    const home = await addHomeWithAdmin(server);
    const input = { id: randomUUID(), serviceId: home.service.id, ...(await buildInput(home)) };
    await home.admin.call(endpoint, input);
    return home.admin.attempt(endpoint, { ...input, ...changes });
  }

  test('succeeds with the same input', async () => {
    expect((await createAndRetry({})).status).toBe(200);
  });

  test('is refused with edited input', async () => {
    expect((await createAndRetry(edits)).body.code).toBe('ALREADY_CREATED');
  });
});
