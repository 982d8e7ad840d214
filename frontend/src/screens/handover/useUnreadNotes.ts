import { api } from '@dagsro/contract';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDayServices } from '../../hooks/useServices';
import type { HandoverScope } from './routes';

/** The unread notes of the user's own departments. A user without departments belongs to all of them. */
export function useUnreadNotes(): HandoverScope[] {
  const services = useDayServices('staff');
  const notes = useApiQuery(api.handover.listUnreadNotes, {}).data?.items ?? [];
  return notes.filter(({ serviceId, departmentId }) => {
    const ownIds = services.find((service) => service.serviceId === serviceId)?.departmentIds ?? [];
    return departmentId === null || ownIds.length === 0 || ownIds.includes(departmentId);
  });
}
