import { addDays, datesFrom, type api } from '@dagsro/contract';
import { JsonText, ownTransactions, type Access, type Controller } from '../routes/controller';
import { readMyDay } from '../services/days/myDay';
import { defaultDate, standingsOver } from '../services/days/scope';
import { requireMembers } from '../services/people';
import { copyDay } from '../services/plans/copyDay';
import { fillForReading } from '../services/plans/fill';

async function readDays(
  access: Access,
  { from, userId = access.caller.userId }: { from?: string; userId?: string },
  count: number,
) {
  const standings = await standingsOver(userId, access.standings);
  const first = from ?? defaultDate(standings);
  await fillForReading(standings, first, addDays(first, count - 1), [userId]);
  const days = [];
  for (const date of datesFrom(first, count)) days.push(await readMyDay(standings, userId, date));
  return days.join();
}

export const myDay: Controller<typeof api.myDay> = {
  day: ownTransactions(
    async ({ date, userId }, access) => new JsonText(await readDays(access, { from: date, userId }, 1)),
  ),

  week: ownTransactions(
    async (input, access) => new JsonText(`{"days":[${await readDays(access, input, 7)}]}`),
  ),

  async copy({ serviceId, ...copy }, access) {
    const { fromUserId, fromDate, toUserIds, toDates } = copy;
    const standing = access.to(serviceId);
    await requireMembers(serviceId, ['citizen'], { fromUserId, toUserIds });
    await fillForReading([standing], fromDate, fromDate, [fromUserId]);
    for (const date of toDates) await fillForReading([standing], date, date, toUserIds);
    return copyDay(standing, copy);
  },
};
