import { addDays, DAY_MS, HOUR_MS } from '@dagsro/contract';
import { Op, type WhereOptions } from 'sequelize';
import type { Standing } from '../caller';
import { now, work } from '../database/work';
import { Shift } from '../models';
import { todayIn } from './localTime';

/** Far enough back for a day service that has been closed over a long weekend. */
const DAYS_BACK = 7;

/**
 * When the previous shift began (24 hours ago without a roster), and when the present one ends.
 *
 * Shifts overlap and start at odd times, so the
 * previous one is the one that ended nearest to when the present one began. The present one is the caller's own,
 * from an hour before it starts, or else the latest to have begun.
 */
export async function findChangeover(standing: Standing, among: WhereOptions<Shift>) {
  const moment = now().getTime();
  const today = todayIn(standing.timeZone);
  const where = { ...among, date: { [Op.between]: [addDays(today, -DAYS_BACK), addDays(today, 1)] } };
  const shifts = standing.enabledTools.includes('roster')
    ? await Shift.findAll({ where, order: ['startsAt'], raw: true })
    : [];

  const running = (leadMs: number) =>
    shifts.filter((shift) => +shift.startsAt - leadMs <= moment && moment < +shift.endsAt);
  const present =
    running(HOUR_MS).find(({ staffUserId }) => staffUserId === work().caller?.userId) ?? running(0).at(-1);
  const changeover = present?.startsAt.getTime() ?? moment;
  const [previous] = shifts
    // A colleague who began a little earlier is on the present shift: their start is nearer than their end.
    .filter(({ startsAt, endsAt }) => changeover - +startsAt > +endsAt - changeover)
    .sort((a, b) => Math.abs(+a.endsAt - changeover) - Math.abs(+b.endsAt - changeover));
  return { since: previous?.startsAt ?? new Date(moment - DAY_MS), until: present?.endsAt ?? now() };
}
