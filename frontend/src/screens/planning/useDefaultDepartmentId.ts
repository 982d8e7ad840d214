import { usePeople } from '../../hooks/usePeople';
import { useMembership } from '../../hooks/useServices';

/**
 * The department of `citizenId`, preferring one that the user is in. Without a citizen, it is the user's
 * only department. Null is the whole service, and undefined means that the citizen is not loaded.
 */
export function useDefaultDepartmentId(
  serviceId: string,
  citizenId: string | null,
): string | null | undefined {
  const userDepartmentIds = useMembership(serviceId).departmentIds;
  const citizen = usePeople(serviceId).data?.find(({ id }) => id === citizenId);
  if (citizenId === null) return userDepartmentIds.length === 1 ? userDepartmentIds[0] : null;
  if (!citizen) return undefined;
  const sharedDepartmentId = citizen.departmentIds.find((id) => userDepartmentIds.includes(id));
  return sharedDepartmentId ?? citizen.departmentIds[0] ?? null;
}
