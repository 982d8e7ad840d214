import type { CreationOptional } from 'sequelize';
import { keyPart, stamp, Table, UUID } from './Table';

export class ActivitySignup extends Table<ActivitySignup> {
  declare activityId: string;
  declare userId: string;
  declare serviceId: string;
  declare createdAt: CreationOptional<Date>;

  static override table = 'activity_signups';
  static override columns = { activityId: keyPart(), userId: keyPart(), serviceId: UUID, createdAt: stamp() };
}
