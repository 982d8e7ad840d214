export const newsAndMedia = ``;
