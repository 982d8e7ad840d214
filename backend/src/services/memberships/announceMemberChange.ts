import { ROLES } from '@dagsro/contract';
import { announce, announceToPeople } from '../../sockets/announce';

/** Makes the apps of `userIds` reload their access, and every app in the service reload its member lists. */
export function announceMemberChange(serviceId: string, userIds: string[]): void {
  announceToPeople('access', userIds);
  // The event carries no ids, because relatives and citizens may not see every member.
  announce('members', [], { serviceId, roles: ROLES });
}
