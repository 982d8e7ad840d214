import type { Session } from '../services/session/session';
import type { SessionManager } from '../services/session/sessionManager';
import { createRequiredContext } from './createRequiredContext';

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('session manager');
export const [SessionContext, useSession] = createRequiredContext<Session>('session');
