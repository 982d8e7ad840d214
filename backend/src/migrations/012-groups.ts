export const groups = ``;
