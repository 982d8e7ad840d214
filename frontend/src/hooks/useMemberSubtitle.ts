import { usePeople } from './usePeople';
import { useMembership } from './useServices';

/** The service's name, preceded by the name of `userId` if given. */
export function useMemberSubtitle(serviceId: string, userId?: string | null): string {
  const { serviceName } = useMembership(serviceId);
  const member = usePeople(serviceId).data?.find(({ id }) => id === userId);
  return member ? `${member.displayName} · ${serviceName}` : serviceName;
}
