import type { api } from '@dagsro/contract';
import { work } from '../database/work';
import { ownTransactions, type Controller } from '../routes/controller';
import { findContactShiftEnds, getCalleeRole } from '../services/calls/contacts';
import { listMembers } from '../services/memberships/listMembers';

export const calls: Controller<typeof api.calls> = {
  contacts: ownTransactions(async (filter, access) => {
    const membership = access.to(filter.serviceId);
    const role = getCalleeRole(membership.role);
    const shiftEnds = await findContactShiftEnds(membership);
    const { items, next } = await listMembers({ ...filter, role }, membership, new Set(shiftEnds.keys()));
    return {
      items: items.map((member) => ({ ...member, shiftEndsAt: shiftEnds.get(member.id) ?? null })),
      next,
    };
  }),

  iceServers: ownTransactions(async () => ({ items: work().runtime.settings.iceServers })),
};
