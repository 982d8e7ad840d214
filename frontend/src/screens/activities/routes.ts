export type ActivitiesRoutes = {
  Activities: { serviceId: string };
  Activity: { id: string };
};
