import { Department, MemberDepartment } from '../../models';

/** Replaces a member's departments. Ids in `departmentIds` that the service does not have are ignored. */
export async function setDepartments(
  { serviceId, userId }: { serviceId: string; userId: string },
  departmentIds: string[],
): Promise<void> {
  const departments = await Department.findAll({ where: { serviceId, id: departmentIds } });
  await MemberDepartment.destroy({ where: { serviceId, userId } });
  await MemberDepartment.bulkCreate(departments.map(({ id }) => ({ serviceId, userId, departmentId: id })));
}
