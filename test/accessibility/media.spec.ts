import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { addAlbum, addAlbumItem, addArchiveFile } from '../../backend/test/support/files';
import { uploadFile } from '../../dev/support/uploadFile';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';
import { addHomeWithRelative, createPhotoFile, expectImageLoaded, pickFiles } from '../support/mediaSteps';
import { getDialogButton } from '../support/planning';

async function openEditForm(page, title, titleLabel = 'Title') {
  await getButton(page, `Edit or delete ${title}`).click();
  await getButton(page, 'Edit').click();
  await expect(getField(page, titleLabel)).toHaveValue(title);
}

test('the gallery is accessible', async ({ server, openApp }) => {
  const home = await addHomeWithRelative(server);
  const album = await addAlbum(home, { visibility: 'relatives' });
  await addAlbumItem(home, album, { visibility: 'members' });
  await addAlbumItem(home, album, { title: 'Sunset' });
  const page = await openApp(home.staff);
  await getButton(page, /^Gallery/).click();
  await expect(getButton(page, /^Beach trip/)).toBeVisible();
  await expectAccessible(page, 'Gallery');

  await getButton(page, 'New album').click();
  await expect(getField(page, 'Title')).toBeVisible();
  await expectAccessible(page, 'NewAlbum');
  await getButton(page, 'Close').click();

  await getButton(page, /^Beach trip/).click();
  await expect(getButton(page, 'Photo 1, Sunset')).toBeVisible();
  await expectAccessible(page, 'Album');

  await getButton(page, 'Add photos').click();
  await expectAccessible(page, 'AddItemsSheet');
  await getDialogButton(page, 'Close').click();

  await openEditForm(page, 'Beach trip');
  await expectAccessible(page, 'EditAlbum');
  await getButton(page, 'Close').click();

  await getButton(page, 'Photo 1, Sunset').click();
  await expectImageLoaded(page, 'Sunset');
  await expectAccessible(page, 'AlbumViewer');

  await openEditForm(page, 'Sunset', 'Caption');
  await expectAccessible(page, 'EditAlbumItem');
});

test('the archive is accessible', async ({ server, openApp }) => {
  const home = await addHomeWithRelative(server);
  await addArchiveFile(home, home.staff, { ownerUserId: null });
  await addArchiveFile(home, home.citizen, { upload: { name: 'Painting' }, visibility: 'relatives' });
  const page = await openApp(home.staff);
  await getButton(page, /^My archive/).click();
  await expect(getButton(page, /^Painting/)).toBeVisible();
  await expectAccessible(page, 'Archive');

  await getButton(page, /^Painting/).click();
  await expectImageLoaded(page, 'Painting');
  await expectAccessible(page, 'ArchiveViewer');
  await getButton(page, 'Close').click();

  await openEditForm(page, 'Painting');
  await expectAccessible(page, 'EditArchiveFile');
  await getButton(page, 'Close').click();

  await getButton(page, 'Add file').click();
  await pickFiles(page, 'Choose photo or video', await createPhotoFile('garden.jpg'));
  await expect(getText(page, 'garden.jpg')).toBeVisible();
  await expectAccessible(page, 'NewArchiveFile');
});

test('the single-image viewer is accessible', async ({ server, openApp }) => {
  const { service, staff } = await addHomeWithRelative(server);
  const imagePath = await uploadFile(server, staff);
  await staff.call(api.news.create, {
    id: randomUUID(),
    serviceId: service.id,
    title: 'Party',
    bodyHtml: '<p>Welcome</p>',
    imagePath,
  });
  const page = await openApp(staff);
  await getButton(page, /^News/).click();
  await getButton(page, /^Party/).click();
  await getButton(page, 'Photo').click();
  await expectImageLoaded(page, 'Party');
  await expectAccessible(page, 'ImageViewer');
});
