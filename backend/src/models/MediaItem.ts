import type { FileKind } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { INTEGER, primaryId, sequence, stamp, Table, TEXT, UUID } from './Table';

export class MediaItem extends Table<MediaItem> {
  declare id: CreationOptional<string>;
  declare sequence: CreationOptional<number>;
  declare serviceId: string;
  /** Null for an archive file. */
  declare albumId: string | null;
  declare ownerUserId: string | null;
  declare uploaderId: string;
  declare title: string | null;
  declare path: string;
  declare kind: CreationOptional<FileKind>;
  /** Null inherits the album's visibility. */
  declare visibility: 'private' | 'members' | 'relatives' | null;
  declare version: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;

  static override table = 'media_items';
  static override columns = {
    id: primaryId(),
    sequence: sequence(),
    serviceId: UUID,
    albumId: UUID,
    ownerUserId: UUID,
    uploaderId: UUID,
    title: TEXT,
    path: TEXT,
    kind: TEXT,
    visibility: TEXT,
    version: INTEGER,
    createdAt: stamp(),
  };
}
