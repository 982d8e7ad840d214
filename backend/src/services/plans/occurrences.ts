import { isDeepStrictEqual } from 'node:util';
import type { Place } from '../../caller';
import { now } from '../../database/work';
import type { PlanFields, PlanKind, PlannedRow } from './kind';

export function pickFields<Fields extends object>(
  fields: Fields,
  keep: (name: string) => boolean,
): Partial<Fields> {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => keep(name))) as Partial<Fields>;
}

/** The wanted fields that differ from the current ones. If one clock time does, they all count. */
export function differences(
  kind: PlanKind,
  current: PlanFields,
  wanted: Partial<PlanFields>,
): Partial<PlanFields> {
  const differs = (name: string) =>
    name in wanted && !isDeepStrictEqual(Reflect.get(current, name), Reflect.get(wanted, name));
  return pickFields(wanted, (name) =>
    kind.clockFields.includes(name) ? kind.clockFields.some(differs) : differs(name),
  );
}

export async function applyPatch(
  kind: PlanKind,
  place: Place,
  row: PlannedRow,
  patch: Partial<PlanFields>,
): Promise<void> {
  const current = await kind.fieldsOf(row);
  const changed = Object.keys(differences(kind, current, patch));
  if (changed.length === 0) return void (await row.save());
  row.version += 1;
  await kind.rewrite(place, row, { ...current, ...patch }, changed);
}

export async function discard(kind: PlanKind, row: PlannedRow): Promise<void> {
  row.deletedAt = now();
  await kind.discard(row);
}
