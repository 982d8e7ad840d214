import type { CreationOptional } from 'sequelize';
import { INSTANT, INTEGER, primaryId, stamp, Table, TEXT, UUID } from './Table';

export class Message extends Table<Message> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare groupId: string;
  declare sequence: number;
  declare changeSequence: number;
  declare senderId: string;
  declare senderName: string;
  declare body: string;
  declare mediaPath: string | null;
  declare createdAt: CreationOptional<Date>;
  declare deletedAt: Date | null;

  static override table = 'messages';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    groupId: UUID,
    sequence: INTEGER,
    changeSequence: INTEGER,
    senderId: UUID,
    senderName: TEXT,
    body: TEXT,
    mediaPath: TEXT,
    createdAt: stamp(),
    deletedAt: INSTANT,
  };
}
