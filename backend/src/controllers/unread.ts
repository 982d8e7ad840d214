import { ROLES, type api, type FeedTool } from '@dagsro/contract';
import type { Model, ModelStatic } from 'sequelize';
import { admitTo } from '../middleware/access';
import { AlbumItem, ArchiveFile, NewsPost } from '../models';
import { JsonText, ownTransactions, type Controller } from '../routes/controller';
import { advanceReadMarker } from '../services/readMarkers';
import { readUnreadCounts } from '../services/unreadCounts';

const FEED_MODELS: Record<FeedTool, ModelStatic<Model>> = {
  news: NewsPost,
  gallery: AlbumItem,
  archive: ArchiveFile,
};

export const unread: Controller<typeof api.unread> = {
  list: ownTransactions(async (_input, { standings }) => {
    const serviceIds = standings.map(({ serviceId }) => serviceId);
    return new JsonText(await readUnreadCounts({ serviceIds }));
  }),

  async markRead({ serviceId, tool, through }, { caller }) {
    admitTo({ who: ROLES, tool }, caller, serviceId);
    // After a database restore, an app can hold a sequence that later items will reuse.
    const latestSequence = Number(await FEED_MODELS[tool].max('sequence', { where: { serviceId } }));
    await advanceReadMarker({
      serviceId,
      userId: caller.userId,
      targetType: tool,
      targetId: serviceId,
      through: Math.min(through, latestSequence),
    });
  },
};
