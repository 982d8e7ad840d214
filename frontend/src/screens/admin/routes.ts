export type AdminRoutes = {
  Admin: { serviceId: string };
  Tools: { serviceId: string };
  Departments: { serviceId: string };
  /** Creates a department when `id` is omitted. */
  DepartmentForm: { serviceId: string; id?: string };
  Members: { serviceId: string };
  Member: { serviceId: string; userId: string };
  MemberForm: { serviceId: string; userId: string };
  CitizenForm: { serviceId: string };
};
