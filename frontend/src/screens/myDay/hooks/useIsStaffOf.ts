import { useDayServices } from '../../../hooks/useServices';

export function useIsStaffOf(serviceId: string | undefined): boolean {
  return useDayServices('staff').some((membership) => membership.serviceId === serviceId);
}
