import { getButton, getField } from './locators';

export async function signIn(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}
