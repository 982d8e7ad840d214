import { usePeople } from '../../hooks/usePeople';
import { useMembership } from '../../hooks/useServices';

/** The service's name, preceded by the name of `userId` if given. */
export function useFormSubtitle(serviceId: string, userId?: string | null): string {
  const { serviceName } = useMembership(serviceId);
  const member = usePeople(serviceId).data?.find(({ id }) => id === userId);
  return member ? `${member.displayName} · ${serviceName}` : serviceName;
}
