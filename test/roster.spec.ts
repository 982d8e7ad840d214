import { LIMITS } from '@dagsro/contract';
import { createShift, toInstant } from '../backend/test/support/dayTools';
import { addHome } from '../backend/test/support/home';
import { TOMORROW } from '../backend/test/support/planQueries';
import { TODAY } from '../backend/test/support/testServer';
import { fillFields, openTool } from './support/dayToolSteps';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getTab, getText } from './support/locators';

test('a shift moves from "Later today" to "On shift now" when it starts', async ({
  server,
  openApp,
  setTime,
}) => {
  const home = await addHome(server);
  await createShift(home, { startTime: '09:00' });
  const page = await openApp(home.citizen);
  await openTool(page, 'Duty roster');
  await expect(getHeading(page, 'Later today')).toBeVisible();

  await setTime(toInstant('09:00'));

  await expect(getHeading(page, 'On shift now')).toBeVisible();
});

test('a night shift that staff create is listed on both dates', async ({ server, openApp }) => {
  const page = await openApp((await addHome(server)).staff);
  await openTool(page, 'Duty roster');

  await getButton(page, 'Add shift').click();
  await getButton(page, /^Staff member/).click();
  await getButton(page, 'Mette Holm').click();
  await fillFields(page, { Starts: '23', Ends: '7' });
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Night, until Thursday')).toBeVisible();
  await getTab(page, 'Thursday 11 February').click();
  await expect(getText(page, 'Night, from Wednesday')).toBeVisible();
});

test('a shift beyond the first page of the week is listed', async ({ server, openApp }) => {
  const home = await addHome(server);
  for (let index = 0; index < LIMITS.pageSize; index++)
    await home.addShift(home.staff, TODAY, '06:00', '07:00');
  await createShift(home, { date: TOMORROW });
  const page = await openApp(home.citizen);
  await openTool(page, 'Duty roster');

  await getTab(page, 'Thursday 11 February').click();

  await expect(getText(page, '07:00–15:00')).toBeVisible();
});
