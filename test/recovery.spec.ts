import { addHome } from '../backend/test/support/home';
import { expect, test } from './support/fixtures';
import { getButton, getTab, getText } from './support/locators';

for (const storageKey of ['dagsro.queries', 'dagsro.service']) {
  test(`corrupt JSON in ${storageKey} shows a message and keeps the sign-in`, async ({ server, openApp }) => {
    const { citizen, planAppointment } = await addHome(server);
    await planAppointment();
    const page = await openApp(citizen, {
      initScript: `localStorage.setItem('${storageKey}', '{"truncated')`,
    });
    await expect(getText(page, 'Some data saved on this device was damaged')).toBeVisible();
    await expect(getButton(page, 'Next: Dentist at 10:00')).toBeVisible();
  });
}

test('a change made during an outage appears after it without user action', async ({ server, openApp }) => {
  const { citizen, planAppointment } = await addHome(server);
  const page = await openApp(citizen);
  await getTab(page, 'My day').click();
  await expect(getText(page, 'Nothing planned today')).toBeVisible();

  page.network.disconnect();
  await planAppointment();
  page.network.reconnect();
  await expect(getButton(page, 'Next: Dentist at 10:00')).toBeVisible();
});
