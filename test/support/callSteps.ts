import { addHome } from '../../backend/test/support/home';
import { openTool } from './dayToolSteps';
import { getButton } from './locators';

export const MEDIA_PERMISSIONS = { permissions: ['camera', 'microphone'] };

export async function callStaffMember(citizenPage) {
  await openTool(citizenPage, 'Video call');
  await getButton(citizenPage, /^Call Mette Holm/).click();
}

/** Opens the app for a citizen and a staff member, and has the citizen call. */
export async function startCall(server, openApp, citizenOptions = MEDIA_PERMISSIONS) {
  const home = await addHome(server);
  const staffPage = await openApp(home.staff, MEDIA_PERMISSIONS);
  const citizenPage = await openApp(home.citizen, citizenOptions);
  await callStaffMember(citizenPage);
  return { ...home, staffPage, citizenPage };
}
