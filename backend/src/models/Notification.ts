import type { AppNotification, NotificationKind, Tool } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { INSTANT, JSONB, primaryId, sequence, stamp, Table, TEXT, UUID } from './Table';

export class Notification extends Table<Notification> {
  declare id: CreationOptional<string>;
  declare sequence: CreationOptional<number>;
  declare serviceId: string;
  declare userId: string;
  declare kind: NotificationKind;
  declare tool: Tool | null;
  declare params: AppNotification['params'];
  declare targetId: string | null;
  declare key: string | null;
  declare createdAt: CreationOptional<Date>;
  declare readAt: Date | null;

  static override table = 'notifications';
  static override columns = {
    id: primaryId(),
    sequence: sequence(),
    serviceId: UUID,
    userId: UUID,
    kind: TEXT,
    tool: TEXT,
    params: JSONB,
    targetId: UUID,
    key: TEXT,
    createdAt: stamp(),
    readAt: INSTANT,
  };
}
