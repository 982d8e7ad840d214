import { ROLES } from '@dagsro/contract';
import { announce, announceToPeople } from '../../sockets/announce';

/**
 * Makes every app in the service reload its membership and member lists. `userIds` are the users whose access
 * changed, who get an event even if they have left.
 */
export function announceMemberChange(serviceId: string, userIds: string[] = []): void {
  if (userIds.length > 0) announceToPeople('access', userIds);
  // The event carries no ids, because relatives and citizens may not see every member.
  announce('members', [], { serviceId, roles: ROLES });
}
