export type GroupsRoutes = {
  Groups: { serviceId: string };
  RelativesGroups: { serviceId: string };
  /** `summary` allows writing offline in a group whose chat has never been loaded. */
  Chat: { groupId: string; summary?: { serviceId: string; name: string } };
  GroupMembers: { serviceId: string; groupId: string };
  NewGroup: { serviceId: string };
  EditGroup: { groupId: string };
};
