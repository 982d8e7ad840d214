export type ArchiveRoutes = {
  Archive: { serviceId: string };
};
