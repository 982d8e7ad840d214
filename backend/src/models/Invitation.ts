import type { Role } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { BOOLEAN, INSTANT, primaryId, sequence, Table, TEXT, UUID } from './Table';

export class Invitation extends Table<Invitation> {
  declare id: CreationOptional<string>;
  declare sequence: CreationOptional<number>;
  declare serviceId: string;
  declare email: string;
  declare role: Role;
  declare isAdmin: CreationOptional<boolean>;
  declare citizenId: string | null;
  declare invitedBy: string | null;
  declare status: CreationOptional<'pending' | 'accepted' | 'revoked'>;
  declare expiresAt: Date;

  static override table = 'invitations';
  static override columns = {
    id: primaryId(),
    sequence: sequence(),
    serviceId: UUID,
    email: TEXT,
    role: TEXT,
    isAdmin: BOOLEAN,
    citizenId: UUID,
    invitedBy: UUID,
    status: TEXT,
    expiresAt: INSTANT,
  };
}
