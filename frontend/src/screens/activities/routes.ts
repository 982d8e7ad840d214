export type ActivitiesRoutes = {
  Activities: { serviceId: string };
  Activity: { id: string };
  ActivityParticipants: { id: string; serviceId: string; title: string };
  NewActivity: { serviceId: string; date: string };
  EditActivity: { id: string; serviceId: string };
};
