import type { CreationOptional } from 'sequelize';
import { keyPart, stamp, Table, TEXT, UUID } from './Table';

export class HandoverReader extends Table<HandoverReader> {
  declare noteId: string;
  declare userId: string;
  declare serviceId: string;
  declare name: string;
  declare readAt: CreationOptional<Date>;

  static override table = 'handover_readers';
  static override columns = {
    noteId: keyPart(),
    userId: keyPart(),
    serviceId: UUID,
    name: TEXT,
    readAt: stamp(),
  };
}
