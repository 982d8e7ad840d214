import { Op } from 'sequelize';
import { Membership } from '../../models';
import { Refusal } from '../../refusal';

/**
 * Throws LAST_ADMIN if `membership` is its service's only admin without an end date. The caller must hold
 * `lockMemberships`, or two admins could remove each other concurrently.
 */
export async function requireOtherAdmin(membership: Membership): Promise<void> {
  if (!membership.isAdmin || membership.endsAt !== null) return;
  const { id, serviceId } = membership;
  const otherAdminCount = await Membership.count({
    where: { serviceId, isAdmin: true, endsAt: null, id: { [Op.ne]: id } },
  });
  if (otherAdminCount === 0) throw new Refusal('LAST_ADMIN');
}
