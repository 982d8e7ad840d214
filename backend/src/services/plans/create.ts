import type { Repeat } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import type { Place } from '../../caller';
import { Series } from '../../models';
import { found, invalid } from '../../refusal';
import { requirePlannable } from '../localTime';
import { fillSeries, openPlans } from './fill';
import type { Occurrence, PlanFields, PlanKind, PlannedRow } from './kind';
import { publishing } from './publish';
import { dateAfter, firstDateOf, ruleFrom } from './recurrence';

/** Starts a series. `placeFirst` stores its first occurrence, and the rest follow from the rule. */
export async function startSeries<Fields extends PlanFields, Row extends PlannedRow>(
  kind: PlanKind<Fields, Row>,
  place: Place,
  { fields, repeat }: { fields: Fields; repeat: Repeat },
  placeFirst: (first: Occurrence<Fields> & { seriesId: string; plannedDate: string }) => Promise<Row>,
): Promise<Row> {
  const { plannedUntil } = await openPlans(place.serviceId);
  const rule = ruleFrom(repeat, fields.date);
  const date = firstDateOf(rule);
  if (!date)
    throw invalid({
      'repeat.until': repeat.until && repeat.until < fields.date ? 'beforeStart' : 'neverOccurs',
    });

  const seriesId = randomUUID();
  return publishing(kind, place, { seriesId, from: date }, async () => {
    const series = await Series.create({
      id: seriesId,
      serviceId: place.serviceId,
      itemType: kind.itemType,
      template: fields,
      ...rule,
    });
    const first = await placeFirst({
      seriesId,
      plannedDate: date,
      nextDate: dateAfter(rule, date),
      fields: { ...fields, date },
    });
    await fillSeries(place, series, date, plannedUntil);
    return first;
  });
}

/** Plans an item with this id. With a rule, it is the first of its series. */
export async function createPlan<Fields extends PlanFields, Row extends PlannedRow>(
  kind: PlanKind<Fields, Row>,
  place: Place,
  { id = randomUUID(), fields, repeat }: { id?: string; fields: Fields; repeat?: Repeat | null },
): Promise<Row> {
  requirePlannable({ date: fields.date, 'repeat.until': repeat?.until }, place.timeZone);
  const insert = async (occurrence: Occurrence<Fields>) =>
    found((await kind.insert(place, [{ id, ...occurrence }]))[0]);
  if (repeat) return startSeries(kind, place, { fields, repeat }, insert);
  await openPlans(place.serviceId);
  return publishing(kind, place, { id }, () => insert({ fields }));
}
