// "This and following": changes to a series from one of its occurrences on.
import { addDays, earliest, latest, type Repeat } from '@dagsro/contract';
import { Op } from 'sequelize';
import type { Place } from '../../caller';
import { Series } from '../../models';
import { found, invalid } from '../../refusal';
import { todayIn } from '../localTime';
import { fillSeries, openPlans } from './fill';
import type { PlanFields, PlanKind, PlannedRow } from './kind';
import { applyPatch, discard, pickFields } from './occurrences';
import { publishing } from './publish';
import { datesOf, ruleFrom, type Rule } from './recurrence';

const patternOf = ({ freq, interval, weekdays }: Repeat) => `${freq} ${interval} ${weekdays?.join()}`;

async function unsettledFrom(
  kind: PlanKind,
  place: Place,
  seriesId: string,
  from: string,
): Promise<PlannedRow[]> {
  const where = { seriesId, plannedDate: { [Op.gte]: from }, deletedAt: null };
  return (await kind.find({ where, order: ['id'], lock: true })).filter((row) => !kind.isSettled(place, row));
}

/** Unlike a deletion by hand, this frees the date for a later rule to fall on again. */
function dropFromRule(kind: PlanKind, row: PlannedRow): Promise<void> {
  row.plannedDate = null;
  return discard(kind, row);
}

/** The rule after an edit. It counts from the edited date only if the dates it falls on change. */
function ruleAfter(
  series: Series,
  plannedDate: string,
  movedTo: string | undefined,
  repeat: Repeat | null | undefined,
) {
  const { freq, interval, weekdays, until } = series;
  const date = movedTo ?? plannedDate;
  // With no new rule, a once-a-week series follows a move to its new weekday.
  const kept = { freq, interval, weekdays: movedTo && weekdays?.length === 1 ? null : weekdays, until };
  const wanted = ruleFrom(
    repeat ?? (repeat === null ? { ...kept, weekdays: null, until: date } : kept),
    date,
  );
  if (wanted.until && wanted.until < date) throw invalid({ 'repeat.until': 'beforeStart' });
  const newDates = movedTo !== undefined || patternOf(wanted) !== patternOf(series);
  const rule: Rule = newDates ? wanted : { ...wanted, startDate: series.startDate };
  return { rule, newDates };
}

/** Only what the edit changed is passed on, and not to the fields that an occurrence has made its own. */
export async function editFollowing(
  kind: PlanKind,
  place: Place,
  edited: PlannedRow,
  { date: movedTo, ...patch }: Partial<PlanFields>,
  repeat: Repeat | null | undefined,
): Promise<void> {
  const { plannedUntil } = await openPlans(place.serviceId);
  const series = found(await Series.findByPk(found(edited.seriesId)));
  const plannedDate = found(edited.plannedDate);
  const { rule, newDates } = ruleAfter(series, plannedDate, movedTo, repeat);
  const from = earliest(plannedDate, movedTo);
  const falls = (date: string) => datesOf(rule, date, date).length > 0;
  const stays = (row: PlannedRow, date: string) =>
    date === earliest(date, rule.until) &&
    (!newDates || falls(date) || (row.id !== edited.id && kind.isException(row)));

  // The occurrences before the edit are made now, while the old rule and template still stand.
  await fillSeries(place, series, addDays(plannedUntil, 1), addDays(from, -1));

  await publishing(kind, place, { seriesId: series.id, from }, async () => {
    await series.update({ ...rule, template: { ...series.template, ...patch } });
    const takesNewDate =
      movedTo &&
      falls(movedTo) &&
      (await kind.find({ where: { seriesId: series.id, plannedDate: movedTo } })).length === 0;

    for (const row of await unsettledFrom(kind, place, series.id, from)) {
      const isEdited = row.id === edited.id;
      if (isEdited && takesNewDate) row.plannedDate = movedTo;
      const date = found(row.plannedDate);
      const wanted = isEdited && movedTo ? { ...patch, date } : patch;
      if (isEdited) row.ownFields = row.ownFields.filter((name) => !(name in wanted));
      if (stays(row, date))
        await applyPatch(
          kind,
          place,
          row,
          pickFields(wanted, (name) => !row.ownFields.includes(name)),
        );
      else await dropFromRule(kind, row);
    }
    await fillSeries(place, series, latest(from, todayIn(place.timeZone)), plannedUntil);
    await kind.afterSeriesChange?.(place, series.id);
  });
}

/** Stops a series before a date. Its later occurrences go, edited or not, but for past and closed ones. */
export async function endSeries(kind: PlanKind, place: Place, series: Series, from: string): Promise<void> {
  await series.update({ until: earliest(addDays(from, -1), series.until) });
  for (const row of await unsettledFrom(kind, place, series.id, from)) await dropFromRule(kind, row);
  await kind.afterSeriesChange?.(place, series.id);
}

export async function removeFollowing(kind: PlanKind, place: Place, row: PlannedRow): Promise<void> {
  const series = found(await Series.findByPk(found(row.seriesId)));
  const from = found(row.plannedDate);
  await publishing(kind, place, { seriesId: series.id, from: earliest(from, row.date) }, async () => {
    await dropFromRule(kind, row);
    await endSeries(kind, place, series, from);
  });
}
