import { takeTurn } from '../../database/work';

/** Serializes membership changes in `serviceId` until the transaction ends. Acquire it before `openPlans`. */
export function lockMemberships(serviceId: string): Promise<void> {
  return takeTurn(`memberships of ${serviceId}`);
}
