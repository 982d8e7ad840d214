import { createGroup, publishPost, sendMessage } from '../../backend/test/support/community';
import { addHome } from '../../backend/test/support/home';
import { uploadFile } from '../../dev/support/uploadFile';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';
import { getDialogButton } from '../support/planning';

test('the group screens are accessible', async ({ server, openApp }) => {
  const { service, citizen } = await addHome(server);
  const staff = await service.add('staff', { citizens: [citizen] });
  const groupId = await createGroup({ service, staff }, [staff, citizen]);
  await sendMessage(staff, groupId, 'Welcome');
  await sendMessage(citizen, groupId, 'Look', { mediaPath: await uploadFile(server, citizen) });
  const page = await openApp(staff);
  await getButton(page, 'Relatives groups').click();
  await expect(getButton(page, /^Jonas Lind/)).toBeVisible();
  await expectAccessible(page, 'RelativesGroups');

  await getButton(page, 'Back').click();
  await getButton(page, /^Groups/).click();
  await expect(getButton(page, /^Music club/)).toBeVisible();
  await expectAccessible(page, 'Groups');

  await getButton(page, 'New group').click();
  await expect(getField(page, 'Name')).toBeVisible();
  await expectAccessible(page, 'NewGroup');

  await getButton(page, 'Close').click();
  await getButton(page, /^Music club/).click();
  await expect(getText(page, 'Welcome')).toBeVisible();
  await expectAccessible(page, 'Chat');

  await getButton(page, 'Members').click();
  await expect(getButton(page, 'Delete group')).toBeVisible();
  await expectAccessible(page, 'GroupMembers');

  await getButton(page, /^Edit group/).click();
  await expect(getField(page, 'Name')).toHaveValue('Music club');
  await expectAccessible(page, 'EditGroup');
});

test('the news screens are accessible', async ({ server, openApp }) => {
  const home = await addHome(server);
  await publishPost(home, { visibility: 'relatives', imagePath: await uploadFile(server, home.staff) });
  const page = await openApp(home.staff);
  await getButton(page, 'News').click();
  await expect(getButton(page, /Summer party/)).toBeVisible();
  await expectAccessible(page, 'News');

  await getButton(page, 'Write news').click();
  await expect(getField(page, 'Title')).toBeVisible();
  await expectAccessible(page, 'NewNewsPost');

  await getButton(page, 'Link').click();
  await expect(getField(page, 'Address')).toBeVisible();
  await expectAccessible(page, 'LinkSheet');
  await getDialogButton(page, 'Close').click();

  await getButton(page, 'Preview').click();
  await expectAccessible(page, 'News preview');
  await getDialogButton(page, 'Close').click();

  await getButton(page, 'Close').click();
  await getButton(page, /Summer party/).click();
  await expect(page.getByTitle('Summer party')).toBeVisible();
  await expectAccessible(page, 'NewsPost');

  await getButton(page, /^Edit or delete/).click();
  await expectAccessible(page, 'ActionSheet');
  await getButton(page, 'Edit').click();
  await expect(getField(page, 'Title')).toHaveValue('Summer party');
  await expectAccessible(page, 'EditNewsPost');

  await getField(page, 'Title').fill('Winter party');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await expectAccessible(page, 'Confirmation dialog');
});
