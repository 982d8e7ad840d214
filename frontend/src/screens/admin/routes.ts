export type AdminRoutes = {
  Admin: { serviceId: string };
};
