import { addDays, earliest, type ItemState } from '@dagsro/contract';
import { Op } from 'sequelize';
import type { Place } from '../../caller';
import { announce } from '../../sockets/announce';
import { todayIn } from '../localTime';
import { distinctIds, findPeople } from '../people';
import { tellChanges } from '../toldChanges';
import type { PlanKind, PlannedRow } from './kind';

/** Tells the open apps of the service's staff, and of those whose days show the rows. */
export function announceRows(
  kind: PlanKind,
  serviceId: string,
  rows: PlannedRow[],
  alsoFor: (string | null)[] = [],
): void {
  const userIds = distinctIds([...rows.flatMap((row) => kind.peopleOf(row)), ...alsoFor]);
  const ids = distinctIds(rows.map((row) => (rows.length > 1 && row.seriesId) || row.id));
  announce(`${kind.itemType}s`, ids, { serviceId, roles: ['staff'], userIds });
}

/** How the rows that are on someone's day look to them, by id. */
export async function statesOf(kind: PlanKind, rows: PlannedRow[]): Promise<Map<string, ItemState>> {
  const shown = rows.filter((row) => !row.hidden);
  const people = shown.length > 0 ? await findPeople(shown.flatMap((row) => kind.peopleOf(row))) : [];
  return new Map(shown.map((row) => [row.id, kind.stateOf(row, people)]));
}

/** One item, or a series from a date on. */
export type Extent = { id: string } | { seriesId: string; from: string };

/** Runs a change, then announces it and tells the citizen of whatever differs. No change can forget either. */
export async function publishing<Result>(
  kind: PlanKind,
  place: Place,
  extent: Extent,
  change: () => Promise<Result>,
): Promise<Result> {
  const yesterday = addDays(todayIn(place.timeZone), -1);
  const where =
    'id' in extent
      ? extent
      : { seriesId: extent.seriesId, date: { [Op.gte]: earliest(extent.from, yesterday) } };

  const rowsBefore = await kind.find({ where });
  const before = await statesOf(kind, rowsBefore);
  const result = await change();
  const rows = await kind.find({ where });
  const after = await statesOf(kind, rows);

  announceRows(
    kind,
    place.serviceId,
    rows,
    rowsBefore.flatMap((row) => kind.peopleOf(row)),
  );
  await tellChanges(
    place,
    distinctIds(rows.map((row) => kind.peopleOf(row)[0])),
    'id' in extent ? { key: extent.id, reach: 'item' } : { key: extent.seriesId, reach: 'series' },
    distinctIds([...before.keys(), ...after.keys()]).map((itemId) => ({
      itemType: kind.itemType,
      itemId,
      before: before.get(itemId) ?? null,
      after: after.get(itemId) ?? null,
    })),
  );
  return result;
}
