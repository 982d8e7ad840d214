import { getTab } from './locators';

/** Opens the app as `staff` on the My day tab. `options` are those of `openApp`. */
export async function openOverview(openApp, staff, options) {
  const page = await openApp(staff, options);
  await getTab(page, 'My day').click();
  return page;
}

export const getTaskRows = (page) => page.getByTestId('task').filter({ visible: true });
export const getTaskRow = (page, title) => getTaskRows(page).filter({ hasText: title });
export const openTask = (page, title) => getTaskRow(page, title).getByText(title).click();
