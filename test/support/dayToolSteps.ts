import { getButton, getField } from './locators';

export const openTool = (page, name) => page.getByTestId('tools').getByRole('button', { name }).click();

export const getAlert = (page, text) => page.getByRole('alert').getByText(text, { exact: true });

/** `values` maps each field's label to its text. */
export async function fillFields(page, values) {
  for (const [label, value] of Object.entries(values)) await getField(page, label).fill(value);
}

export async function chooseMenuAction(page, action) {
  await getButton(page, /^Edit or delete/).click();
  await getButton(page, action).click();
}

/** Chooses Delete in the menu, then confirms it in the dialog. */
export async function deleteThroughMenu(page) {
  await chooseMenuAction(page, 'Delete');
  await page
    .getByLabel(/^Delete “/)
    .getByRole('button', { name: 'Delete' })
    .click();
}
