import type { Language, Role, Tool } from '@dagsro/contract';

/** What most logic needs to know of a service. */
export interface Place {
  serviceId: string;
  timeZone: string;
}

/** The caller's standing in one service. */
export interface Standing extends Place {
  role: Role;
  isAdmin: boolean;
  language: Language;
  enabledTools: Tool[];
  /** Every series of the service has its occurrences through this date. */
  plannedUntil: string;
  /** Changes when someone joins the service or one of its members is renamed. */
  namesRevision: string;
}

export interface Caller {
  signInId: string;
  userId: string;
  displayName: string;
  mustChangePassword: boolean;
  /** The services that this sign-in opens right now. */
  standings: Standing[];
}
