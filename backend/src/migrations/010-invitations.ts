export const invitations = ``;
