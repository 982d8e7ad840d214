import type { CreationOptional } from 'sequelize';
import { DATEONLY, INSTANT, INTEGER, primaryId, Table, TEXT, UUID } from './Table';

export class Activity extends Table<Activity> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare title: string;
  declare picture: string;
  declare description: string | null;
  declare place: string | null;
  declare date: string;
  declare lastDate: string;
  declare startsAt: Date;
  declare endsAt: Date;
  declare capacity: number | null;
  declare signupDeadline: Date | null;
  declare version: CreationOptional<number>;

  static override table = 'activities';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    title: TEXT,
    picture: TEXT,
    description: TEXT,
    place: TEXT,
    date: DATEONLY,
    lastDate: DATEONLY,
    startsAt: INSTANT,
    endsAt: INSTANT,
    capacity: INTEGER,
    signupDeadline: INSTANT,
    version: INTEGER,
  };
}
