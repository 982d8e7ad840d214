export type OverviewRoutes = {
  TaskDetail: { id: string };
};
