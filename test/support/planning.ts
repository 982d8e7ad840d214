import { getButton } from './locators';

export const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
export const getDialogButton = (page, name) => getButton(page.getByRole('dialog'), name);

/** `itemType` is 'Appointment' or 'Task'. */
export async function openNewForm(page, itemType) {
  await getButton(page, 'Add').click();
  await getDialogButton(page, itemType).click();
}

export async function selectItemAction(page, title, action) {
  await getButton(page, new RegExp(`^Change ${title},`)).click();
  await getDialogButton(page, action).click();
}

export async function openCopyDay(page) {
  await getButton(page, 'More').click();
  await getDialogButton(page, 'Copy this day').click();
}
