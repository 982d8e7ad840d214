import { api } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { uploadFile } from '../../dev/support/uploadFile';
import { addHomeWithAdmin, setTool } from './support/administration';
import { createGroup, getRelativesGroupId, publishPost, sendMessage } from './support/community';
import { bookSlot, createActivity, createMeal, createResource, signUp } from './support/dayTools';
import { addAlbum, addAlbumItem, addArchiveFile, findSignedUrls } from './support/files';
import { getOverview } from './support/planQueries';
import { useServer } from './support/useServer';

const server = await useServer();

const createHome = async () => ({ ...(await addHomeWithAdmin(server)), server });

/** Uploads an image as `uploader`, passes its path to `attach` and returns the path. */
async function attachImage(uploader, attach) {
  const path = await uploadFile(server, uploader);
  await attach(path);
  return path;
}

/** By tool, a function that stores a file which the citizen can read, and returns its path. */
const FILE_FACTORIES = {
  myDay: (home) => attachImage(home.staff, (picture) => home.planAppointment({ picture })),
  meals: (home) => attachImage(home.staff, (picture) => createMeal(home, { picture })),
  activities: (home) => attachImage(home.staff, (picture) => createActivity(home, { picture })),
  booking: (home) => attachImage(home.staff, (picture) => createResource(home, { picture })),
  news: (home) => attachImage(home.staff, (imagePath) => publishPost(home, { imagePath })),
  gallery: async (home) => (await addAlbumItem(home, await addAlbum(home))).path,
  archive: async (home) => (await addArchiveFile(home, home.citizen)).path,
  async groups(home) {
    const groupId = await createGroup(home, [home.citizen]);
    return attachImage(home.citizen, (mediaPath) => sendMessage(home.citizen, groupId, '', { mediaPath }));
  },
  async relativesGroups({ citizen, service }) {
    const groupId = await getRelativesGroupId(citizen, service);
    return attachImage(citizen, (mediaPath) => sendMessage(citizen, groupId, '', { mediaPath }));
  },
};

/** By tool, a function that causes one notification for the citizen. */
const NOTIFICATION_FACTORIES = {
  myDay: (home) => home.planAppointment(),
  groups: async (home) => sendMessage(home.staff, await createGroup(home, [home.citizen]), 'Hello'),
  meals: signCitizenUpForMeal,
  async activities(home) {
    const activity = await createActivity(home);
    await signUp(home.citizen, api.activities, activity);
    await home.staff.call(api.activities.remove, activity);
  },
  async booking(home) {
    const { id } = await bookSlot(home.citizen, await createResource(home), '10:00');
    await home.staff.call(api.bookings.cancel, { id });
  },
};

async function signCitizenUpForMeal(home) {
  const { id } = await createMeal(home);
  await home.staff.call(api.meals.setSignup, { id, userId: home.citizen.id, signedUp: true });
}

describe('files', () => {
  test.for(Object.keys(FILE_FACTORIES))('a file of %s is signed only while that tool is on', async (tool) => {
    const home = await createHome();
    const path = await FILE_FACTORIES[tool](home);
    await setTool(home, tool, false);
    expect(await findSignedUrls(home.citizen, path)).toBeUndefined();
    await setTool(home, tool, true);
    expect(await findSignedUrls(home.citizen, path)).toMatchObject({ path });
  });

  test('a signed URL stops working when its tool is switched off', async () => {
    const home = await createHome();
    const { url } = await findSignedUrls(home.citizen, await FILE_FACTORIES.gallery(home));
    await setTool(home, 'gallery', false);
    expect((await fetch(server.url + url)).status).toBe(404);
  });
});

test.for(Object.keys(NOTIFICATION_FACTORIES))(
  'a notification from %s is listed and counted only while that tool is on',
  async (tool) => {
    const home = await createHome();
    await NOTIFICATION_FACTORIES[tool](home);
    await setTool(home, tool, false);
    expect(await home.citizen.call(api.notifications.list)).toMatchObject({ items: [], unread: 0 });
    await setTool(home, tool, true);
    expect(await home.citizen.call(api.notifications.list)).toMatchObject({ items: [{}], unread: 1 });
  },
);

describe('an unseen change to a meal, after Meal plan is switched off', () => {
  async function createHiddenChange() {
    const home = await createHome();
    await signCitizenUpForMeal(home);
    await setTool(home, 'meals', false);
    return home;
  }

  test('is not counted in the overview', async () => {
    const { staff } = await createHiddenChange();
    expect((await getOverview(staff)).unseen).toEqual([]);
  });

  test('is not listed as unseen', async () => {
    const { staff } = await createHiddenChange();
    expect((await staff.call(api.planChanges.listUnseen)).items).toEqual([]);
  });

  test('is not in the handover', async () => {
    const { staff, service } = await createHiddenChange();
    expect((await staff.call(api.handover.get, { serviceId: service.id })).planChanges).toEqual([]);
  });
});
