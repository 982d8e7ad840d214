// Occurrences are ordinary rows, so each has one id for ticks, reminders and history. They are made some weeks
// ahead, and beyond that when someone looks.
import { addDays, latest } from '@dagsro/contract';
import { Op, type WhereOptions } from 'sequelize';
import type { Place, Standing } from '../../caller';
import { asSystem, takeTurn } from '../../database/work';
import { Series, Service } from '../../models';
import { found } from '../../refusal';
import { lastPlannableDate, todayIn } from '../localTime';
import { distinctIds } from '../people';
import { appointmentKind } from './appointmentKind';
import type { PlanFields, PlanKind } from './kind';
import { dateAfter, datesOf } from './recurrence';
import { taskKind } from './taskKind';

const DAYS_AHEAD = 35;
export const KINDS: Record<Series['itemType'], PlanKind> = { appointment: appointmentKind, task: taskKind };

export const horizonOf = (timeZone: string) => addDays(todayIn(timeZone), DAYS_AHEAD);

/** Makes the series' missing occurrences on those dates. The caller has the service's turn. */
export async function fillSeries(place: Place, series: Series, from: string, to: string): Promise<void> {
  const dates = datesOf(series, from, to);
  if (dates.length === 0) return;
  const kind = KINDS[series.itemType];
  const existing = await kind.find({
    where: { seriesId: series.id, plannedDate: dates },
    attributes: ['plannedDate'],
  });
  const made = new Set(existing.map(({ plannedDate }) => plannedDate));
  const missing = dates.flatMap((date, index) =>
    made.has(date)
      ? []
      : {
          seriesId: series.id,
          plannedDate: date,
          nextDate: dates[index + 1] ?? dateAfter(series, date),
          fields: { ...(series.template as PlanFields), date },
        },
  );
  if (missing.length > 0) await kind.insert(place, missing);
}

const runningOn = (from: string, to: string): WhereOptions<Series> => ({
  startDate: { [Op.lte]: to },
  [Op.or]: [{ until: null }, { until: { [Op.gte]: from } }],
});

async function fillService(
  service: Service,
  only: WhereOptions<Series>,
  from: string,
  to: string,
): Promise<void> {
  const place = { serviceId: service.id, timeZone: service.timeZone };
  const where = { [Op.and]: [{ serviceId: service.id }, runningOn(from, to), only] };
  for (const series of await Series.findAll({ where })) await fillSeries(place, series, from, to);
}

/**
 * Whatever changes a service's plans starts here. It waits for the service's turn, which lasts until the
 * transaction ends, and brings every series up to the horizon.
 */
export async function openPlans(serviceId: string): Promise<Service> {
  await takeTurn(`plans of ${serviceId}`);
  const service = found(await Service.findByPk(serviceId));
  const horizon = horizonOf(service.timeZone);
  if (service.plannedUntil >= horizon) return service;
  return asSystem(async () => {
    await fillService(service, {}, addDays(service.plannedUntil, 1), horizon);
    return service.update({ plannedUntil: horizon });
  });
}

/**
 * Before a read: makes the occurrences that touch those dates, for these people in all their services, or for
 * everyone in the caller's. Within the horizon it costs nothing.
 */
export async function fillForReading(
  standings: Standing[],
  from: string,
  to: string,
  userIds?: string[],
): Promise<void> {
  if (
    standings.every(({ plannedUntil, timeZone }) => to <= plannedUntil || from > lastPlannableDate(timeZone))
  )
    return;
  const only = userIds ? { [Op.or]: [{ subjectId: userIds }, { helperId: userIds }] } : {};
  await asSystem(async () => {
    const elsewhere = userIds ? await Series.findAll({ where: only, attributes: ['serviceId'] }) : [];
    // In one order, so that two readers never wait for each other.
    for (const serviceId of distinctIds([...standings, ...elsewhere].map((each) => each.serviceId)).sort()) {
      const service = await openPlans(serviceId);
      await fillService(service, only, latest(addDays(from, -1), addDays(service.plannedUntil, 1)), to);
    }
  });
}
