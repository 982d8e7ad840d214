import type { CreationOptional } from 'sequelize';
import { primaryId, stamp, Table, TEXT, UUID } from './Table';

export class HandoverNote extends Table<HandoverNote> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare departmentId: string | null;
  declare body: string;
  declare authorId: string;
  declare authorName: string;
  declare createdAt: CreationOptional<Date>;

  static override table = 'handover_notes';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    departmentId: UUID,
    body: TEXT,
    authorId: UUID,
    authorName: TEXT,
    createdAt: stamp(),
  };
}
