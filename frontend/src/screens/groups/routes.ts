export type GroupsRoutes = {
  Groups: { serviceId: string };
  RelativesGroups: { serviceId: string };
  Chat: { groupId: string };
};
