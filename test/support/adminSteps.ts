import { getButton, getTab } from './locators';

export async function openAdministration(page) {
  await getTab(page, 'Settings').click();
  await getButton(page, 'Administration').click();
}

export async function openMember(page, { name }) {
  await openAdministration(page);
  await getButton(page, /^Members/).click();
  await getButton(page, new RegExp(`^${name},`)).click();
}

/** Opens the app with biometric unlock enabled for `email` and a token store that returns no token. */
export function openLockedApp(openApp, { email }) {
  const initScript = `localStorage.setItem('dagsro.biometricUnlock', '${JSON.stringify({ email })}')`;
  return openApp(undefined, { initScript });
}
