import { earliest, HOUR_MS, latest } from '@dagsro/contract';
import { Op, type WhereOptions } from 'sequelize';
import type { Place } from '../../caller';
import { now } from '../../database/work';
import { Series, Service, Task } from '../../models';
import { found } from '../../refusal';
import { startOfDay } from '../localTime';
import { dateAfter } from '../plans/recurrence';

const GRACE_MS = 12 * HOUR_MS;

/** An occurrence is overdue until the day of the next one begins, and at least 12 hours past a due time. */
export function missedAt(
  dueAt: Date | null,
  nextDate: string | null | undefined,
  timeZone: string,
): Date | null {
  if (!nextDate) return null;
  return new Date(Math.max(startOfDay(nextDate, timeZone).getTime(), dueAt ? dueAt.getTime() + GRACE_MS : 0));
}

export function missedSince(since: Date): WhereOptions<Task> {
  return { status: 'open', carriedUntil: { [Op.gt]: since, [Op.lte]: now() } };
}

/** After occurrences have come, gone or moved. What is already missed stays missed. */
export async function resetMissedTimes({ serviceId, timeZone }: Place, seriesId: string): Promise<void> {
  const live = { seriesId, deletedAt: null };
  const notYetMissed = { [Op.or]: { [Op.is]: null, [Op.gt]: now() } };
  const pending = await Task.findAll({
    where: { ...live, status: 'open', missedAt: notYetMissed },
    order: ['date'],
  });
  if (!pending[0]) return;
  const later = await Task.findAll({
    where: { ...live, date: { [Op.gt]: pending[0].date } },
    attributes: ['date'],
    order: ['date'],
  });
  const series = found(await Series.findByPk(seriesId));
  const { plannedUntil } = found(await Service.findByPk(serviceId));

  for (const task of pending) {
    const made = later.find(({ date }) => date > task.date)?.date;
    // Past the horizon, the rule may have dates that have no row yet.
    const unmade = made && made <= plannedUntil ? null : dateAfter(series, latest(task.date, plannedUntil));
    await task.update({ missedAt: missedAt(task.dueAt, made ? earliest(made, unmade) : unmade, timeZone) });
  }
}
