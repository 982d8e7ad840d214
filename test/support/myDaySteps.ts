import { randomUUID } from 'node:crypto';
import { getButton, getTab } from './locators';

export const ROUTINE_PICTURES = ['toilet', 'brushTeeth', 'getDressed', 'bag'];

/** Plans a task with one step for each of ROUTINE_PICTURES. */
export function planRoutine({ planTask, citizen }, fields) {
  const steps = ROUTINE_PICTURES.map((picture) => ({ id: randomUUID(), title: picture, picture }));
  return planTask({
    title: 'Morning routine',
    picture: 'morning',
    assigneeUserId: citizen.id,
    steps,
    ...fields,
  });
}

export async function openMyDay(openApp, person, options) {
  const page = await openApp(person, options);
  await getTab(page, 'My day').click();
  return page;
}

export async function openCitizenDay(openApp, staff, citizen) {
  const page = await openMyDay(openApp, staff);
  await getButton(page, 'Citizens').click();
  await page.getByRole('dialog').getByText(citizen.name).click();
  return page;
}
