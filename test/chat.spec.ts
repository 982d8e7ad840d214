import { api } from '@dagsro/contract';
import {
  addHomeWithGroup,
  createGroup,
  listGroups,
  listMessageBodies,
  sendMessage,
  setGroupMembers,
} from '../backend/test/support/community';
import { buildMealInput } from '../backend/test/support/dayTools';
import { addHome } from '../backend/test/support/home';
import { endMembership } from '../backend/src/services/memberships/endMembership';
import { createImage, uploadFile } from '../dev/support/uploadFile';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getTab, getText } from './support/locators';
import { signIn } from './support/steps';
import { readLocalStorage, waitUntilPersisted } from './support/storage';

async function openChat(page) {
  await getButton(page, /^Groups/).click();
  await getButton(page, /^Music club/).click();
  await expect(page.getByTestId('messages').or(getHeading(page, 'No messages yet'))).toBeVisible();
}

async function submitMessage(page, body) {
  await getField(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
}

test('acceptance 11: offline, the menu is shown and a message waits for the connection', async ({
  server,
  openApp,
}) => {
  const { service, staff, citizen, groupId } = await addHomeWithGroup(server);
  await staff.call(api.meals.create, buildMealInput({ service }, { name: 'Lasagne' }));
  const page = await openApp(citizen);
  await getButton(page, 'Meal plan').click();
  await expect(getText(page, 'Lasagne')).toBeVisible();
  await getButton(page, 'Back').click();
  await openChat(page);

  page.network.disconnect();
  await getTab(page, 'Home').click();
  await getButton(page, 'Meal plan').click();
  await expect(getText(page, 'Offline, showing saved data')).toBeVisible();
  await expect(getText(page, 'Lasagne')).toBeVisible();
  await getButton(page, 'Back').click();
  await openChat(page);
  await submitMessage(page, 'See you tonight');
  await expect(getText(page, 'Pending')).toBeVisible();

  page.network.reconnect();
  await expect(getText(page, 'Pending')).toHaveCount(0);
  expect(await listMessageBodies(staff, groupId)).toEqual(['See you tonight']);
});

test('after a restart, queued messages arrive in order and a refused one shows as failed', async ({
  server,
  openApp,
}) => {
  const home = await addHomeWithGroup(server);
  const otherGroupId = await createGroup(home, [home.citizen], 'Baking');
  const page = await openApp(home.citizen);
  await openChat(page);
  page.network.disconnect();
  for (const [groupName, body] of [
    [/^Music club/, 'Message A'],
    [/^Baking/, 'Message B'],
    [/^Music club/, 'Message C'],
  ]) {
    await getButton(page, 'Back').click();
    await getButton(page, groupName).click();
    await submitMessage(page, body);
  }
  await setGroupMembers(home.staff, otherGroupId, []);

  await page.reload();
  page.network.reconnect();
  await expect.poll(() => listMessageBodies(home.staff, home.groupId)).toEqual(['Message A', 'Message C']);
  await getButton(page, /^Groups/).click();
  await getButton(page, 'A message could not be sent').click();
  await expect(page.getByLabel('Message B, Not sent')).toBeVisible();
});

test('120 missed messages, a deletion and a live message are each shown once, in order', async ({
  server,
  openApp,
}) => {
  const { staff, citizen, groupId } = await addHomeWithGroup(server);
  const deleted = await sendMessage(staff, groupId, 'Wrong group', {
    mediaPath: await uploadFile(server, staff),
  });
  // Tall enough for the virtualized list to render every row.
  const page = await openApp(citizen, { viewport: { width: 390, height: 2000 } });
  await openChat(page);
  page.network.disconnect();
  const bodies = Array.from({ length: 121 }, (_, index) => `Number ${index}`);
  for (const body of bodies.slice(0, -1)) await sendMessage(staff, groupId, body);
  await staff.call(api.groups.removeMessage, { id: deleted.id });

  await page.route(
    /message-changes/,
    async (route) => {
      const response = await route.fetch();
      await sendMessage(staff, groupId, bodies.at(-1));
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  page.network.reconnect();
  // The list is inverted, so the newest message is first in the DOM.
  await expect(getText(page, /^Number \d+$/)).toHaveText([...bodies].reverse());
  await expect(getText(page, 'Message deleted')).toHaveCount(1);
  await expect(page.getByLabel(/Wrong group|Photo from/)).toHaveCount(0);
});

test("after sign-out, the next user neither sees nor sends the previous user's messages", async ({
  server,
  openApp,
}) => {
  const { staff, citizen, groupId } = await addHomeWithGroup(server);
  const page = await openApp(citizen);
  await openChat(page);
  const heldRoutes = [];
  await page.route(/\/messages$/, (route) => heldRoutes.push(route), { times: 1 });
  await submitMessage(page, 'Private, in flight');
  await submitMessage(page, 'Private, queued');
  await getField(page, 'Message').fill('Private, draft');
  await getTab(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(getText(page, '2 messages have not been sent')).toBeVisible();
  await getButton(page, 'Sign out').last().click();

  await signIn(page, staff);
  await openChat(page);
  await heldRoutes[0].continue();
  await expect(getField(page, 'Message')).toHaveValue('');
  await submitMessage(page, 'From the next user');
  await expect.poll(() => listMessageBodies(staff, groupId)).toEqual(['From the next user']);
  await expect(getText(page, 'Private')).toHaveCount(0);
  expect(await readLocalStorage(page)).not.toContain('Private');
});

test('a photo reaches the open chat of another member', async ({ server, openApp }) => {
  const { staff, citizen } = await addHomeWithGroup(server);
  const senderPage = await openApp(citizen);
  const readerPage = await openApp(staff);
  await Promise.all([openChat(senderPage), openChat(readerPage)]);
  const buffer = await createImage().jpeg().toBuffer();
  senderPage.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer }),
  );
  await getButton(senderPage, 'Add photo').click();
  await getButton(senderPage, 'Choose photo').click();
  await getButton(senderPage, 'Send').click();
  await expect(readerPage.getByTestId('messages').locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test("staff delete a citizen's message", async ({ server, openApp }) => {
  const { staff, citizen, groupId } = await addHomeWithGroup(server);
  await sendMessage(citizen, groupId, 'Unkind words');
  const page = await openApp(staff);
  await openChat(page);
  for (const name of [/Unkind words/, 'Delete message', 'Delete']) await getButton(page, name).click();
  await expect(getText(page, 'Message deleted')).toBeVisible();
  await expect(getText(page, 'Unkind words')).toHaveCount(0);
});

test("a new message sets Home's badge until the chat is opened", async ({ server, openApp }) => {
  const { staff, citizen, groupId } = await addHomeWithGroup(server);
  const page = await openApp(citizen);
  await expect(getButton(page, 'Groups')).toBeVisible();
  await sendMessage(staff, groupId, 'Hello');
  await expect(getButton(page, 'Groups, 1 new')).toBeVisible();
  await openChat(page);
  await getTab(page, 'Home').click();
  await expect(getButton(page, 'Groups')).toBeVisible();
});

test("a removed member's open chat stops showing its messages", async ({ server, openApp }) => {
  const { staff, citizen, groupId } = await addHomeWithGroup(server);
  await sendMessage(staff, groupId, 'Hello');
  const page = await openApp(citizen);
  await openChat(page);
  await setGroupMembers(staff, groupId, [staff]);
  await expect(getText(page, 'This is no longer here')).toBeVisible();
  await expect(getText(page, 'Hello')).toHaveCount(0);
});

test('scrolling up loads the older pages', async ({ server, openApp }) => {
  const { staff, citizen, groupId } = await addHomeWithGroup(server);
  await sendMessage(staff, groupId, 'The first message');
  for (let index = 0; index < 55; index += 1) await sendMessage(staff, groupId, `Number ${index}`);
  const page = await openApp(citizen);
  await openChat(page);
  await page.getByTestId('messages').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    expect(await getText(page, 'The first message').count()).toBe(1);
  }).toPass();
});

test('leaving a service drops its queued messages from the device', async ({ server, openApp }) => {
  const { service, citizen } = await addHomeWithGroup(server);
  await (await server.addService()).admit(citizen, 'citizen');
  const page = await openApp(citizen, { service: service.id });
  await openChat(page);
  page.network.disconnect();
  await submitMessage(page, 'Never sent');
  await waitUntilPersisted(page, 'Never sent');
  await server.system(() => endMembership(service.id, citizen.id));
  page.network.reconnect();
  await expect.poll(() => readLocalStorage(page)).not.toContain('Never sent');
});

test('staff create a group with a citizen', async ({ server, openApp }) => {
  const { service, staff, citizen } = await addHome(server);
  const page = await openApp(staff);
  await getButton(page, 'Groups').click();
  await getButton(page, 'New group').click();
  await getField(page, 'Name').fill('Choir');
  for (const name of [/^Members:/, /^Jonas Lind/, 'Done', 'Save']) await getButton(page, name).click();
  await expect(getButton(page, /^Choir/)).toBeVisible();
  expect(await listGroups(citizen, service, 'community')).toMatchObject([{ name: 'Choir' }]);
});
