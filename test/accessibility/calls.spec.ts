import { addHome } from '../../backend/test/support/home';
import { TODAY } from '../../backend/test/support/testServer';
import { expectAccessible } from '../support/accessibility';
import { startCall } from '../support/callSteps';
import { openTool } from '../support/dayToolSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/locators';

test('the contact list is accessible', async ({ server, openApp }) => {
  const { citizen, staff, addShift } = await addHome(server);
  await addShift(staff, TODAY, '07:00', '15:00');
  const page = await openApp(citizen);
  await openTool(page, 'Video call');
  await expect(getText(page, 'On shift until 15:00')).toBeVisible();
  await expectAccessible(page, 'Calls');
});

test('each phase of a call is accessible', async ({ server, openApp }) => {
  const { citizenPage, staffPage } = await startCall(server, openApp, { permissions: ['microphone'] });
  await expect(getButton(citizenPage, 'Open settings')).toBeVisible();
  await expectAccessible(citizenPage, 'Denied permission');

  await getButton(citizenPage, 'Use audio only').click();
  await expect(getButton(staffPage, 'Accept')).toBeVisible();
  await expectAccessible(staffPage, 'IncomingCallSheet');

  await getButton(staffPage, 'Accept').click();
  await getButton(staffPage, 'Mute').click();
  await expect(getText(citizenPage, 'Microphone off')).toBeVisible();
  await expectAccessible(citizenPage, 'Connected call');

  await getButton(staffPage, 'Hang up').click();
  await expect(getButton(citizenPage, 'OK')).toBeVisible();
  await expectAccessible(citizenPage, 'Ended call');
});
