import { ROLES, type ArchiveVisibility, type Role } from '@dagsro/contract';

/** The roles that can read a service-wide row under any of `visibilities`, such as before and after an edit. */
export function getReaderRoles(...visibilities: ArchiveVisibility[]): readonly Role[] {
  return visibilities.includes('relatives') ? ROLES : ['citizen', 'staff'];
}
