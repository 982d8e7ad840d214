import type { CreationOptional } from 'sequelize';
import { keyPart, stamp, Table, UUID } from './Table';

export class SignInScope extends Table<SignInScope> {
  declare signInId: string;
  declare serviceId: string;
  declare pairedBy: string;
  declare createdAt: CreationOptional<Date>;

  static override table = 'sign_in_scopes';
  static override columns = { signInId: keyPart(), serviceId: keyPart(), pairedBy: UUID, createdAt: stamp() };
}
