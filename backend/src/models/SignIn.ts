import type { CreationOptional } from 'sequelize';
import { BOOLEAN, INSTANT, primaryId, stamp, Table, TEXT, UUID } from './Table';

export class SignIn extends Table<SignIn> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare tokenHash: string;
  declare paired: CreationOptional<boolean>;
  declare deviceName: string | null;
  declare createdAt: CreationOptional<Date>;
  declare expiresAt: Date | null;

  static override table = 'sign_ins';
  static override columns = {
    id: primaryId(),
    userId: UUID,
    tokenHash: TEXT,
    paired: BOOLEAN,
    deviceName: TEXT,
    createdAt: stamp(),
    expiresAt: INSTANT,
  };
}
