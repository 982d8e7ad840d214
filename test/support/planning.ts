import { getButton, getTab } from './locators';

export const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
export const getDialogButton = (page, name) => getButton(page.getByRole('dialog'), name);

/** Opens the app as `staff`, on the day of `citizen`. */
export async function openCitizenDay(openApp, { staff, citizen }) {
  const page = await openApp(staff);
  await getTab(page, 'My day').click();
  await getButton(page, 'Citizens').click();
  await getDialogButton(page, citizen.name).click();
  return page;
}

/** `itemType` is 'Appointment' or 'Task'. */
export async function openNewForm(page, itemType) {
  await getButton(page, 'Add').click();
  await getDialogButton(page, itemType).click();
}

export async function selectItemAction(page, title, action) {
  await getButton(page, `Change ${title}`).click();
  await getDialogButton(page, action).click();
}

export async function openCopyDay(page) {
  await getButton(page, 'More').click();
  await getDialogButton(page, 'Copy this day').click();
}
