import { api } from '@dagsro/contract';
import { expect, test } from 'vitest';
import { uploadFile } from '../../dev/support/uploadFile';
import { addHomeWithGroup, getRelativesGroupId, publishPost, sendMessage } from './support/community';
import { findSignedUrls, isOnDisk } from './support/files';
import { addHome } from './support/home';
import { useServer } from './support/useServer';

const server = await useServer();

async function addMessageWithImage() {
  const home = await addHomeWithGroup(server);
  const mediaPath = await uploadFile(server, home.staff);
  const { id: messageId } = await sendMessage(home.staff, home.groupId, '', { mediaPath });
  return { ...home, mediaPath, messageId };
}

test("a chat image is readable only by the group's readers", async () => {
  const { service, citizen, mediaPath } = await addMessageWithImage();
  expect(await findSignedUrls(citizen, mediaPath)).toBeDefined();
  expect(await findSignedUrls(await service.add('citizen'), mediaPath)).toBeUndefined();
});

test('an outsider cannot attach a chat image to their own message', async () => {
  const { service, mediaPath } = await addMessageWithImage();
  const outsider = await service.add('citizen');
  const groupId = await getRelativesGroupId(outsider, service);
  await expect(sendMessage(outsider, groupId, '', { mediaPath })).rejects.toThrow('noSuchFile');
});

test('deleting a message removes its image from the disk', async () => {
  const { staff, messageId, mediaPath } = await addMessageWithImage();
  await staff.call(api.groups.removeMessage, { id: messageId });
  await expect.poll(() => isOnDisk(server, mediaPath)).toBe(false);
});

test('deleting a group removes its images from the disk', async () => {
  const { staff, groupId, mediaPath } = await addMessageWithImage();
  await staff.call(api.groups.remove, { id: groupId });
  await expect.poll(() => isOnDisk(server, mediaPath)).toBe(false);
});

test.for([
  ['members', false],
  ['relatives', true],
])('the image of a %s post is readable by a relative: %s', async ([visibility, isReadable]) => {
  const home = await addHome(server);
  const relative = await home.service.add('relative', { citizens: [home.citizen] });
  const imagePath = await uploadFile(server, home.staff);
  await publishPost(home, { visibility, imagePath });
  expect(Boolean(await findSignedUrls(relative, imagePath))).toBe(isReadable);
});
