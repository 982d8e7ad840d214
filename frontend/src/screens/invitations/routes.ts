export type InvitationsRoutes = {
  Invitations: { serviceId: string };
  Devices: { serviceId: string; citizenId: string };
};
