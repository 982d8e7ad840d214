export type InvitationsRoutes = {
  Invitations: { serviceId: string };
  InvitationForm: { serviceId: string };
  Devices: { serviceId: string; citizenId: string };
  SendJoinCode: { serviceId: string; citizenId: string; citizenName: string };
  AcceptJoinCode: { serviceId: string };
  AddDeviceService: undefined;
};
