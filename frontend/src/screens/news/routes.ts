export type NewsRoutes = {
  News: { serviceId: string };
};
