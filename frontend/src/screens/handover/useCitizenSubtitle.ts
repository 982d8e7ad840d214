import { usePeople } from '../../hooks/usePeople';
import { useMembership } from '../../hooks/useServices';
import type { CitizenParams } from './routes';

/** For example "Jonas Lind · Birch House". */
export function useCitizenSubtitle({ serviceId, citizenId }: CitizenParams): string {
  const citizen = usePeople(serviceId).data?.find(({ id }) => id === citizenId);
  return [citizen?.displayName, useMembership(serviceId).serviceName].filter(Boolean).join(' · ');
}
