export type RosterRoutes = {
  Roster: { serviceId: string };
};
