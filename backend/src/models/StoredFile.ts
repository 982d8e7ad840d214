import type { CreationOptional } from 'sequelize';
import { INTEGER, stamp, Table, TEXT, UUID } from './Table';

export class StoredFile extends Table<StoredFile> {
  declare path: string;
  declare uploaderId: string;
  declare name: string;
  declare contentType: string;
  declare size: number;
  declare width: number | null;
  declare height: number | null;
  declare createdAt: CreationOptional<Date>;

  static override table = 'files';
  static override columns = {
    path: { type: TEXT, primaryKey: true },
    uploaderId: UUID,
    name: TEXT,
    contentType: TEXT,
    size: INTEGER,
    width: INTEGER,
    height: INTEGER,
    createdAt: stamp(),
  };
}
