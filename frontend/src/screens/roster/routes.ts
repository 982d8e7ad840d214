export type RosterRoutes = {
  Roster: { serviceId: string };
  NewShift: { serviceId: string; date: string };
  EditShift: { id: string; serviceId: string };
};
