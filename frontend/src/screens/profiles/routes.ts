export type ProfilesRoutes = {
  Profiles: { serviceId: string };
  Profile: { serviceId: string; userId: string };
  ProfileForm: { serviceId: string; userId: string };
};
