import type { ServerCallEvents } from './callEvents';

export type Topic =
  | 'access'
  | 'members'
  | 'invitations'
  | 'devices'
  | 'preferences'
  | 'notifications'
  | 'appointments'
  | 'tasks'
  | 'planChanges'
  | 'away'
  | 'supportNotes'
  | 'handover'
  | 'meals'
  | 'activities'
  | 'shifts'
  | 'bookings'
  | 'groups'
  | 'messages'
  | 'news'
  | 'gallery'
  | 'archive'
  | 'readMarkers';

/** Says that something changed and holds ids only. Phones read again under their own row rules. */
export interface Changed {
  topic: Topic;
  /** Null for what belongs to a person and not to a service. */
  serviceId: string | null;
  ids: string[];
  /** Whose days it touches. When given, a read about another `userId` is still fresh. */
  userIds?: string[];
}

/** Holds ids only, like `Changed`. The app fetches the group's changes under its own row rules. */
export interface MessageChanged {
  id: string;
  groupId: string;
  serviceId: string;
}

/** What the server sends over Socket.IO. */
export interface ServerEvents extends ServerCallEvents {
  changed: (event: Changed) => void;
  'message:new': (event: MessageChanged) => void;
  'message:deleted': (event: MessageChanged) => void;
}
