export type HandoverRoutes = {
  Handover: undefined;
  UnseenChanges: undefined;
  Away: { serviceId: string; citizenId: string };
  SupportNote: { serviceId: string; citizenId: string };
};
