import { addDays, type Role } from '@dagsro/contract';
import { Op } from 'sequelize';
import type { Standing } from '../../caller';
import { now, transact } from '../../database/work';
import { Shift } from '../../models';
import { todayIn } from '../localTime';

/** A call is always between one citizen and one staff member. */
export const getCalleeRole = (callerRole: Role): Role => (callerRole === 'staff' ? 'citizen' : 'staff');

/** The end of the current shift of each contact who is on shift, by user id. */
export async function findContactShiftEnds(membership: Standing): Promise<Map<string, Date>> {
  const { serviceId, timeZone, role, enabledTools } = membership;
  if (getCalleeRole(role) !== 'staff' || !enabledTools.includes('roster')) return new Map();
  const today = todayIn(timeZone);
  const shifts = await transact(() =>
    Shift.findAll({
      where: {
        serviceId,
        date: [addDays(today, -1), today],
        startsAt: { [Op.lte]: now() },
        endsAt: { [Op.gt]: now() },
      },
      attributes: ['staffUserId', 'endsAt'],
      order: ['endsAt'],
      raw: true,
    }),
  );
  return new Map(shifts.map(({ staffUserId, endsAt }) => [staffUserId, endsAt]));
}
