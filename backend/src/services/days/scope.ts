import type { Tool } from '@dagsro/contract';
import type { Standing } from '../../caller';
import { transact, work } from '../../database/work';
import { Refusal } from '../../refusal';
import { todayIn } from '../localTime';
import { findMembers } from '../people';

export const idsOf = (standings: Standing[]) => standings.map(({ serviceId }) => serviceId);

export const withTool = (standings: Standing[], tool: Tool) =>
  idsOf(standings.filter(({ enabledTools }) => enabledTools.includes(tool)));

export const whereTodayIs = (standings: Standing[], date: string) =>
  idsOf(standings.filter(({ timeZone }) => todayIn(timeZone) === date));

export const defaultDate = ([first]: Standing[]) => todayIn(first?.timeZone ?? 'UTC');

/** Those of the caller's standings that give a view of someone's day: their own, or their citizen's. */
export async function standingsOver(userId: string, standings: Standing[]): Promise<Standing[]> {
  if (userId === work().caller?.userId) return standings;
  const theirs = await transact(() => findMembers({ userId, role: 'citizen' }));
  const shared = standings.filter(
    ({ role, serviceId }) => role === 'staff' && theirs.some((each) => each.serviceId === serviceId),
  );
  if (shared.length === 0) throw new Refusal('NOT_FOUND');
  return shared;
}
