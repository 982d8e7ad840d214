import type { CallStatus } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { INSTANT, primaryId, stamp, Table, TEXT, UUID } from './Table';

export class CallSession extends Table<CallSession> {
  declare id: string;
  declare serviceId: string;
  declare roomName: string;
  declare callerId: string;
  declare calleeId: string;
  declare callerSignInId: string;
  declare calleeSignInId: string | null;
  declare callerHeartbeatAt: CreationOptional<Date>;
  declare calleeHeartbeatAt: Date | null;
  declare status: CallStatus;
  declare startedAt: CreationOptional<Date>;
  declare endedAt: Date | null;

  static override table = 'call_sessions';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    roomName: TEXT,
    callerId: UUID,
    calleeId: UUID,
    callerSignInId: UUID,
    calleeSignInId: UUID,
    callerHeartbeatAt: stamp(),
    calleeHeartbeatAt: INSTANT,
    status: TEXT,
    startedAt: stamp(),
    endedAt: INSTANT,
  };
}
