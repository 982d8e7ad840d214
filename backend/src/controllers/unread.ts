import { ROLES, type api } from '@dagsro/contract';
import { admitTo } from '../middleware/access';
import { JsonText, ownTransactions, type Controller } from '../routes/controller';
import { advanceReadMarker } from '../services/readMarkers';
import { readUnreadCounts } from '../services/unreadCounts';

export const unread: Controller<typeof api.unread> = {
  list: ownTransactions(async (_input, { standings }) => {
    const serviceIds = standings.map(({ serviceId }) => serviceId);
    return new JsonText(await readUnreadCounts({ serviceIds }));
  }),

  async markRead({ serviceId, tool, through }, { caller }) {
    admitTo({ who: ROLES, tool }, caller, serviceId);
    await advanceReadMarker({
      serviceId,
      userId: caller.userId,
      targetType: tool,
      targetId: serviceId,
      through,
    });
  },
};
