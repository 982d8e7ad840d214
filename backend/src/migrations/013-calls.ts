export const calls = ``;
