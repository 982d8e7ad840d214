import type { NewsPost as NewsPostReply } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { INTEGER, primaryId, sequence, stamp, Table, TEXT, UUID } from './Table';

export class NewsPost extends Table<NewsPost> {
  declare id: CreationOptional<string>;
  declare sequence: CreationOptional<number>;
  declare serviceId: string;
  declare title: string;
  declare bodyHtml: string;
  declare imagePath: string | null;
  declare visibility: NewsPostReply['visibility'];
  declare authorId: string;
  declare authorName: string;
  declare publishedAt: CreationOptional<Date>;
  declare version: CreationOptional<number>;

  static override table = 'news_posts';
  static override columns = {
    id: primaryId(),
    sequence: sequence(),
    serviceId: UUID,
    title: TEXT,
    bodyHtml: TEXT,
    imagePath: TEXT,
    visibility: TEXT,
    authorId: UUID,
    authorName: TEXT,
    publishedAt: stamp(),
    version: INTEGER,
  };
}
