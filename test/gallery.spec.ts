import { api } from '@dagsro/contract';
import { addAlbum, addAlbumItem, readFixture } from '../backend/test/support/files';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getText } from './support/locators';
import { addHomeWithRelative, createPhotoFile, expectImageLoaded, pickFiles } from './support/mediaSteps';

const getPhotoTiles = (page) => getButton(page, /^Photo \d/);

/** Creates a shared album that lists `items` in the given order, and opens it as `role`. */
async function openAlbum({ server, openApp }, role, items = []) {
  const home = await addHomeWithRelative(server);
  const album = await addAlbum(home, { visibility: 'relatives' });
  for (const item of [...items].reverse()) await addAlbumItem(home, album, item);
  const page = await openApp(home[role]);
  await getButton(page, /^Gallery/).click();
  await getButton(page, /^Beach trip/).click();
  return { home, album, page };
}

test('staff create the first album from the empty state', async ({ server, openApp }) => {
  const page = await openApp((await addHomeWithRelative(server)).staff);
  await getButton(page, /^Gallery/).click();
  await expect(getHeading(page, 'No albums yet')).toBeVisible();
  await getButton(page, 'New album').click();
  await getField(page, 'Title').fill('Zoo');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Zoo, 0 items')).toBeVisible();
});

test('staff upload several photos that are hidden from relatives', async ({ server, openApp }) => {
  const { page } = await openAlbum({ server, openApp }, 'staff');
  await getButton(page, 'Add photos').click();
  await page.getByRole('switch', { name: 'Hide from relatives' }).click();
  await pickFiles(
    page,
    'Choose photos and videos',
    await Promise.all(['a.jpg', 'b.jpg', 'c.jpg'].map(createPhotoFile)),
  );
  await expect(getButton(page, /^Photo \d, Hidden from relatives/)).toHaveCount(3);
});

test('failed uploads show Retry, which adds each photo once', async ({ server, openApp }) => {
  const { page } = await openAlbum({ server, openApp }, 'staff');
  await getButton(page, 'Add photos').click();
  page.network.disconnect();
  await pickFiles(
    page,
    'Choose photos and videos',
    await Promise.all(['a.jpg', 'b.jpg'].map(createPhotoFile)),
  );
  await expect(getText(page, 'No connection')).toBeVisible();

  page.network.reconnect();
  await getButton(page, 'Retry').click();
  await expect(getPhotoTiles(page)).toHaveCount(2);
});

test('a damaged file is explained and does not stop the other uploads', async ({ server, openApp }) => {
  const { page } = await openAlbum({ server, openApp }, 'staff');
  const photo = await createPhotoFile('good.jpg');
  const damagedPhoto = { ...photo, name: 'damaged.jpg', buffer: photo.buffer.subarray(0, 100) };
  await getButton(page, 'Add photos').click();
  await pickFiles(page, 'Choose photos and videos', [damagedPhoto, photo]);
  await expect(getText(page, 'The file is damaged')).toBeVisible();
  await expect(getPhotoTiles(page)).toHaveCount(1);
});

test('a second refused file is counted as failed', async ({ server, openApp }) => {
  const { page } = await openAlbum({ server, openApp }, 'staff');
  const emptyFiles = ['a.jpg', 'b.jpg'].map((name) => ({
    name,
    mimeType: 'image/jpeg',
    buffer: Buffer.alloc(0),
  }));
  await getButton(page, 'Add photos').click();
  await pickFiles(page, 'Choose photos and videos', emptyFiles);
  await expect(getText(page, '1 other file could not be added')).toBeVisible();
});

test('leaving an album during an upload asks for confirmation', async ({ server, openApp }) => {
  const { page } = await openAlbum({ server, openApp }, 'staff');
  await getButton(page, 'Add photos').click();
  page.network.stall();
  await pickFiles(page, 'Choose photos and videos', await createPhotoFile('a.jpg'));
  await expect(page.getByRole('progressbar', { name: 'Uploading a.jpg' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, '1 file has not been added')).toBeVisible();
});

test('the viewer moves between photos by button and by swipe', async ({ server, openApp }) => {
  const items = ['First', 'Second', 'Third'].map((title) => ({ title }));
  const { page } = await openAlbum({ server, openApp }, 'relative', items);
  await getButton(page, 'Photo 2, Second').click();
  await expectImageLoaded(page, 'Second');

  await getButton(page, 'Previous').click();
  await expectImageLoaded(page, 'First');

  await page.getByRole('img', { name: 'First' }).hover();
  await page.mouse.wheel(page.viewportSize().width, 0);
  await expect(getText(page, '2 of 3')).toBeVisible();
});

test('the viewer stays on its photo when a newer one is added', async ({ server, openApp }) => {
  const { home, album, page } = await openAlbum({ server, openApp }, 'citizen', [
    { title: 'First' },
    { title: 'Second' },
  ]);
  await getButton(page, 'Photo 2, Second').click();
  await expectImageLoaded(page, 'Second');
  await addAlbumItem(home, album);
  await expect(getText(page, '3 of 3')).toBeVisible();
  await expectImageLoaded(page, 'Second');
});

test("a relative's viewer closes when its photo is hidden", async ({ server, openApp }) => {
  const { home, album, page } = await openAlbum({ server, openApp }, 'relative');
  const item = await addAlbumItem(home, album, { title: 'Nap' });
  await getPhotoTiles(page).click();
  await expectImageLoaded(page, 'Nap');
  await home.staff.call(api.gallery.updateItem, { ...item, visibility: 'members' });
  await expect(getHeading(page, 'This album is empty')).toBeVisible();
});

test('a video plays to its end', async ({ server, openApp }) => {
  const upload = { content: readFixture('with-location.mp4') };
  const { page } = await openAlbum({ server, openApp }, 'citizen', [{ upload }]);
  await getButton(page, 'Video 1').click();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});
