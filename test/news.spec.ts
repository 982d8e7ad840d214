import { api } from '@dagsro/contract';
import { publishPost } from '../backend/test/support/community';
import { addHome } from '../backend/test/support/home';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText } from './support/locators';
import { waitUntilPersisted } from './support/storage';

const getArticle = (page) => page.frameLocator('iframe:visible');

test('acceptance 3: a relative sees only the post for relatives', async ({ server, openApp }) => {
  const home = await addHome(server);
  await publishPost(home, { title: 'House meeting', visibility: 'members' });
  await publishPost(home, { title: 'Open day', visibility: 'relatives' });
  const page = await openApp(await home.service.add('relative', { citizens: [home.citizen] }));
  await getButton(page, 'News, 1 new').click();
  await expect(getButton(page, /Open day/)).toBeVisible();
  await expect(getText(page, 'House meeting')).toHaveCount(0);
});

test("opening News clears Home's badge", async ({ server, openApp }) => {
  const home = await addHome(server);
  const page = await openApp(home.citizen);
  await publishPost(home);
  await getButton(page, 'News, 1 new').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'News')).toBeVisible();
});

test('staff publish a heading, bold text, a list and a link with the toolbar', async ({
  server,
  openApp,
}) => {
  const { staff, service } = await addHome(server);
  const page = await openApp(staff);
  await getButton(page, 'News').click();
  await getButton(page, 'Write news').click();
  await getField(page, 'Title').fill('Picnic');
  await getButton(page, 'Heading').click();
  await page.keyboard.type('Bring\n');
  await getButton(page, 'List').click();
  await getButton(page, 'Bold').click();
  await page.keyboard.type('Cake');
  await page.keyboard.press('End');
  await page.keyboard.press('Enter');
  await getButton(page, 'Link').click();
  await getField(page, 'Text to show').fill('Map');
  await getField(page, 'Address').fill('example.org/map');
  await getButton(page, 'Insert link').click();
  await getButton(page, 'Publish').click();

  await expect(getButton(page, /Picnic/)).toBeVisible();
  const { items } = await staff.call(api.news.list, { serviceId: service.id });
  expect(items[0].bodyHtml).toBe(
    '<h2>Bring</h2><ul><li><strong>Cake</strong></li></ul><p><a href="https://example.org/map">Map</a></p>',
  );
});

test('an edit keeps the formatting', async ({ server, openApp }) => {
  const home = await addHome(server);
  await publishPost(home, { bodyHtml: '<h2>Bring</h2>' });
  const page = await openApp(home.staff);
  for (const name of ['News', /Summer party/, /^Edit or delete/, 'Edit']) await getButton(page, name).click();
  await getField(page, 'Text').press('End');
  await page.keyboard.type(' <cake>');
  await getButton(page, 'Save').click();
  await expect(getArticle(page).getByRole('heading', { name: 'Bring <cake>' })).toBeVisible();
});

test('a post that was never opened can be read offline after a restart', async ({ server, openApp }) => {
  const home = await addHome(server);
  await publishPost(home);
  const page = await openApp(home.citizen);
  await getButton(page, /^News/).click();
  await waitUntilPersisted(page, 'Everyone is welcome');
  page.network.disconnect();
  await page.reload();
  await getButton(page, /^News/).click();
  await getButton(page, /Summer party/).click();
  await expect(getText(page, 'Offline, showing saved data')).toBeVisible();
  await expect(getArticle(page).getByText('Everyone is welcome')).toBeVisible();
});
