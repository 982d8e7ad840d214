/** Removes the oldest mail to `email` from `mails` and returns its code, or undefined if there is none. */
export function takeMailedCode(mails, email) {
  const index = mails.findIndex(({ to }) => to === email);
  if (index === -1) return undefined;
  const [{ text }] = mails.splice(index, 1);
  return /^[A-Z0-9]{8}$/m.exec(text)[0];
}
