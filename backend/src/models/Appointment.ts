import type { CreationOptional } from 'sequelize';
import { BOOLEAN, DATEONLY, INSTANT, INTEGER, primaryId, Table, TEXT, TEXTS, UUID } from './Table';

export class Appointment extends Table<Appointment> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare title: string;
  declare picture: string;
  declare date: string;
  declare seriesId: string | null;
  declare plannedDate: string | null;
  declare ownFields: CreationOptional<string[]>;
  declare away: CreationOptional<boolean>;
  declare hidden: CreationOptional<boolean>;
  declare version: CreationOptional<number>;
  declare deletedAt: Date | null;
  declare ownerUserId: string;
  declare companionUserId: string | null;
  declare startTime: string;
  declare endTime: string;
  declare startsAt: Date;
  declare endsAt: Date;
  declare lastDate: string;
  declare place: string | null;
  declare note: string | null;
  declare cancelled: CreationOptional<boolean>;
  declare cancelReason: string | null;

  static override table = 'appointments';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    title: TEXT,
    picture: TEXT,
    date: DATEONLY,
    seriesId: UUID,
    plannedDate: DATEONLY,
    ownFields: TEXTS,
    away: BOOLEAN,
    hidden: BOOLEAN,
    version: INTEGER,
    deletedAt: INSTANT,
    ownerUserId: UUID,
    companionUserId: UUID,
    startTime: TEXT,
    endTime: TEXT,
    startsAt: INSTANT,
    endsAt: INSTANT,
    lastDate: DATEONLY,
    place: TEXT,
    note: TEXT,
    cancelled: BOOLEAN,
    cancelReason: TEXT,
  };
}
