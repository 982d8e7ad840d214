// Gallery items and archive files share the table media_items. Each model's default scope selects its own rows.
import type { ArchiveVisibility, FileKind, ServiceVisibility } from '@dagsro/contract';
import {
  DataTypes,
  Op,
  type CreationOptional,
  type Model,
  type Sequelize,
  type WhereOptions,
} from 'sequelize';
import { INTEGER, primaryId, sequence, stamp, Table, TEXT, UUID } from './Table';

class MediaItem<Row extends Model> extends Table<Row> {
  declare id: CreationOptional<string>;
  declare sequence: CreationOptional<number>;
  declare serviceId: string;
  declare uploaderId: string;
  declare path: string;
  declare kind: CreationOptional<FileKind>;
  declare version: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;

  static override table = 'media_items';
  declare static rowFilter: WhereOptions;

  static override connect(sequelize: Sequelize): void {
    super.connect(sequelize);
    this.addScope('defaultScope', { where: this.rowFilter });
  }
}

const createColumns = () => ({
  id: primaryId(),
  sequence: sequence(),
  serviceId: UUID,
  albumId: UUID,
  uploaderId: UUID,
  title: TEXT,
  path: TEXT,
  kind: TEXT,
  visibility: TEXT,
  version: INTEGER,
  createdAt: stamp(),
});

export class AlbumItem extends MediaItem<AlbumItem> {
  declare albumId: string;
  declare title: string | null;
  /** Null inherits the album's visibility. */
  declare visibility: ServiceVisibility | null;

  static override columns = createColumns();
  static override rowFilter = { albumId: { [Op.ne]: null } };
}

export class ArchiveFile extends MediaItem<ArchiveFile> {
  /** Null for a file that is shared with the whole service. */
  declare ownerUserId: string | null;
  /** Computed by the query. */
  declare ownerName: string | null;
  declare title: string;
  declare visibility: ArchiveVisibility;

  static override columns = { ...createColumns(), ownerUserId: UUID, ownerName: DataTypes.VIRTUAL };
  static override rowFilter = { albumId: null };
}
