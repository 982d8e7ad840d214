export type OverviewRoutes = {
  TaskDetail: { id: string };
  MissedTasks: { seriesId: string } | undefined;
};
