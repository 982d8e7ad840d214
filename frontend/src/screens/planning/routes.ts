export type PlanningRoutes = {
  AppointmentForm: { id: string } | { date: string; ownerUserId?: string };
  TaskForm: { id: string } | { date: string; citizenId?: string };
  CopyDay: { userId: string; date: string };
};
