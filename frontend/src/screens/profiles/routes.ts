export type ProfilesRoutes = {
  Profiles: { serviceId: string };
  Profile: { serviceId: string; userId: string };
};
