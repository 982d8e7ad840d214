import type { CreationOptional } from 'sequelize';
import { INSTANT, INTEGER, Table, TEXT, UUID } from './Table';

export class OneTimeCode extends Table<OneTimeCode> {
  declare codeHash: string;
  declare kind: 'invitation' | 'join' | 'passwordReset' | 'signIn';
  declare email: string;
  declare serviceId: string | null;
  declare invitationId: string | null;
  declare userId: string | null;
  declare issuedBy: string | null;
  declare status: CreationOptional<'active' | 'used' | 'revoked'>;
  declare attemptCount: CreationOptional<number>;
  declare expiresAt: Date;

  static override table = 'one_time_codes';
  static override columns = {
    codeHash: { type: TEXT, primaryKey: true },
    kind: TEXT,
    email: TEXT,
    serviceId: UUID,
    invitationId: UUID,
    userId: UUID,
    issuedBy: UUID,
    status: TEXT,
    attemptCount: INTEGER,
    expiresAt: INSTANT,
  };
}
