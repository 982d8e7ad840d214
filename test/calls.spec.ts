import { getCallStatuses } from '../backend/test/support/calls';
import { addHome } from '../backend/test/support/home';
import { callStaffMember, MEDIA_PERMISSIONS, startCall } from './support/callSteps';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getTab, getText } from './support/locators';

async function expectDecodedVideo(page, peerName) {
  const video = page.getByLabel(`Video of ${peerName}`);
  const getFrameCount = () => video.evaluate((element) => element.getVideoPlaybackQuality().totalVideoFrames);
  await expect.poll(getFrameCount).toBeGreaterThan(10);
}

async function expireRing(server, citizenPage) {
  await expect(getText(citizenPage, 'Calling…')).toBeVisible();
  server.clock.advance(45_000);
  await server.rescheduleJobs();
  await expect(getText(citizenPage, 'The call was not answered')).toBeVisible();
}

test('acceptance 9: both sides see video, and a hang-up ends the CallSession', async ({
  server,
  openApp,
}) => {
  const { service, citizenPage, staffPage } = await startCall(server, openApp);
  await getButton(staffPage, 'Accept').click();
  await expectDecodedVideo(citizenPage, 'Mette Holm');
  await expectDecodedVideo(staffPage, 'Jonas Lind');

  await getButton(citizenPage, 'Hang up').click();
  await expect(getText(staffPage, 'The call has ended')).toBeVisible();
  expect(await getCallStatuses(server, service)).toEqual(['ended']);
});

test('acceptance 10: an unanswered call is missed after 45 s and notifies the callee', async ({
  server,
  openApp,
}) => {
  const { service, citizenPage, staffPage } = await startCall(server, openApp);
  await expect(getHeading(staffPage, 'Jonas Lind is calling')).toBeVisible();
  await expireRing(server, citizenPage);
  expect(await getCallStatuses(server, service)).toEqual(['missed']);

  await getTab(staffPage, 'Notifications, 1 new').click();
  await getButton(staffPage, /Missed call/).click();
  await expect(getButton(staffPage, /^Call Jonas Lind/)).toBeVisible();
});

test('a call to a closed app leaves one notification for when it opens', async ({ server, openApp }) => {
  const { citizen, staff } = await addHome(server);
  const citizenPage = await openApp(citizen, MEDIA_PERMISSIONS);
  await callStaffMember(citizenPage);
  await expireRing(server, citizenPage);
  await expect(getTab(await openApp(staff), 'Notifications, 1 new')).toBeVisible();
});

test('the caller is told of a decline', async ({ server, openApp }) => {
  const { citizenPage, staffPage } = await startCall(server, openApp);
  await getButton(staffPage, 'Decline').click();
  await expect(getText(citizenPage, 'Mette cannot talk right now')).toBeVisible();
});

test("a caller without camera permission calls with audio only and sees the callee's video", async ({
  server,
  openApp,
}) => {
  const { citizenPage, staffPage } = await startCall(server, openApp, { permissions: ['microphone'] });
  await expect(getText(citizenPage, 'Dagsro may not use the camera')).toBeVisible();
  await getButton(citizenPage, 'Use audio only').click();
  await getButton(staffPage, 'Accept').click();
  await expectDecodedVideo(citizenPage, 'Mette Holm');
  await expect(getButton(citizenPage, 'Camera')).toBeDisabled();
});

test('a lost connection ends the call on both sides', async ({ server, openApp }) => {
  const { citizenPage, staffPage } = await startCall(server, openApp);
  await getButton(staffPage, 'Accept').click();
  await expect(getText(citizenPage, 'Connected')).toBeVisible();
  citizenPage.network.disconnect();
  await expect(getText(citizenPage, 'The connection was lost')).toBeVisible();
  await expect(getText(staffPage, 'The call has ended')).toBeVisible();
});
