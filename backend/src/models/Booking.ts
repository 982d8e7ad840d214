import type { CreationOptional } from 'sequelize';
import { DATEONLY, INSTANT, primaryId, Table, TEXT, UUID } from './Table';

export class Booking extends Table<Booking> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare resourceId: string;
  declare userId: string;
  declare date: string;
  declare lastDate: string;
  declare startsAt: Date;
  declare endsAt: Date;
  declare status: CreationOptional<'active' | 'cancelled'>;

  static override table = 'bookings';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    resourceId: UUID,
    userId: UUID,
    date: DATEONLY,
    lastDate: DATEONLY,
    startsAt: INSTANT,
    endsAt: INSTANT,
    status: TEXT,
  };
}
