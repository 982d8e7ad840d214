import type { Repeat, Scope } from '@dagsro/contract';
import type { Place } from '../../caller';
import { nextVersion } from '../../database/rows';
import { found } from '../../refusal';
import { requirePlannable } from '../localTime';
import { startSeries } from './create';
import { openPlans } from './fill';
import { editFollowing, removeFollowing } from './following';
import type { PlanFields, PlanKind, PlannedRow } from './kind';
import { applyPatch, differences, discard } from './occurrences';
import { publishing } from './publish';

/** Takes the service's turn and then the row, in the order that every change to a plan does. */
export async function lockPlanned<Row extends PlannedRow>(
  kind: PlanKind<PlanFields, Row>,
  place: Place,
  id: string,
): Promise<Row> {
  await openPlans(place.serviceId);
  return found((await kind.find({ where: { id, deletedAt: null }, lock: true }))[0]);
}

/** Changes one item. On an occurrence, the changed fields are from now on its own. */
async function editOne(
  kind: PlanKind,
  place: Place,
  row: PlannedRow,
  patch: Partial<PlanFields>,
): Promise<void> {
  await publishing(kind, place, { id: row.id }, async () => {
    // A move to another date takes its clock times along.
    const own = [...Object.keys(patch), ...(patch.date ? kind.clockFields : [])];
    if (row.seriesId) row.ownFields = [...new Set([...row.ownFields, ...own])];
    await applyPatch(kind, place, row, patch);
    if (row.seriesId) await kind.afterSeriesChange?.(place, row.seriesId);
  });
}

export async function editPlan<Fields extends PlanFields, Row extends PlannedRow>(
  kind: PlanKind<Fields, Row>,
  place: Place,
  row: Row,
  {
    version,
    scope,
    fields,
    repeat,
  }: { version: number; scope: Scope; fields: Fields; repeat?: Repeat | null },
): Promise<void> {
  nextVersion(row, version);
  const patch = differences(kind, await kind.fieldsOf(row), fields);
  requirePlannable({ date: patch.date, 'repeat.until': repeat?.until }, place.timeZone);

  if (row.seriesId && scope === 'following') return editFollowing(kind, place, row, patch, repeat);
  await editOne(kind, place, row, patch);
  if (row.seriesId || !repeat) return;

  await startSeries(kind, place, { fields, repeat }, async ({ seriesId }) => {
    // On a date that the rule does not have, it stays as an exception.
    return row.update({ seriesId, plannedDate: row.date });
  });
  await kind.afterSeriesChange?.(place, found<string>(row.seriesId));
}

export async function removePlan(kind: PlanKind, place: Place, row: PlannedRow, scope: Scope): Promise<void> {
  if (row.seriesId && scope === 'following') return removeFollowing(kind, place, row);
  await publishing(kind, place, { id: row.id }, () => discard(kind, row));
  if (row.seriesId) await kind.afterSeriesChange?.(place, row.seriesId);
}
