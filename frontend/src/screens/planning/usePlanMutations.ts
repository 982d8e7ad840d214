import { api, type Appointment, type Scope, type TaskRow } from '@dagsro/contract';
import { useSendRequest } from '../../hooks/useApiMutation';

type SharedKey = 'id' | 'title' | 'seriesId';

/** An appointment (also as a TimelineItem) or a task. Only a task has `status`. */
export type PlanItem = Pick<Appointment, SharedKey | 'cancelled'> | Pick<TaskRow, SharedKey | 'status'>;

/** One interface over the appointment and task endpoints. Each function rejects with an ApiError. */
export function usePlanMutations(item: PlanItem) {
  const sendRequest = useSendRequest();
  const { id } = item;
  if ('status' in item) {
    return {
      cancelItem: (note: string) => sendRequest(api.tasks.setStatus, { id, status: 'cancelled', note }),
      restoreItem: () => sendRequest(api.tasks.setStatus, { id, status: 'open' }),
      deleteItem: (scope: Scope) => sendRequest(api.tasks.remove, { id, scope }),
    };
  }
  const { setCancelled, remove } = api.appointments;
  return {
    cancelItem: (reason: string) => sendRequest(setCancelled, { id, cancelled: true, reason }),
    restoreItem: () => sendRequest(setCancelled, { id, cancelled: false }),
    deleteItem: (scope: Scope) => sendRequest(remove, { id, scope }),
  };
}
