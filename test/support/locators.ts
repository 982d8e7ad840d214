// Screens lower in a stack stay in the DOM, so these locators match visible elements only.
export const getButton = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const getTab = (page, name) => page.getByRole('tab', { name });
export const getHeading = (page, name) => page.getByRole('heading', { name });
export const getField = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const getText = (page, text) => page.getByText(text).filter({ visible: true });
