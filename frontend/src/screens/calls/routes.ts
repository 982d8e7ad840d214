export type CallsRoutes = {
  Calls: { serviceId: string };
};
