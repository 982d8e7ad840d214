export type GroupsRoutes = {
  Groups: { serviceId: string };
  RelativesGroups: { serviceId: string };
  Chat: { groupId: string };
  GroupMembers: { serviceId: string; groupId: string };
  NewGroup: { serviceId: string };
  EditGroup: { groupId: string };
};
