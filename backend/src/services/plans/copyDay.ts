import { LIMITS, problem } from '@dagsro/contract';
import type { Place } from '../../caller';
import { Appointment, Task } from '../../models';
import type { ItemChange } from '../../models/PlanChange';
import { invalid } from '../../refusal';
import { requirePlannable } from '../localTime';
import { departmentOf, requireMembers } from '../people';
import { recordEvent } from '../tasks/history';
import { tellChanges } from '../toldChanges';
import { appointmentKind } from './appointmentKind';
import { openPlans } from './fill';
import type { PlanFields, PlanKind, PlannedRow } from './kind';
import { announceRows, statesOf } from './publish';
import { taskKind } from './taskKind';

interface Copy {
  id: string;
  fromUserId: string;
  fromDate: string;
  toUserIds: string[];
  toDates: string[];
}

async function findItems(serviceId: string, userId: string, date: string | string[]) {
  const where = { serviceId, date, hidden: false };
  return {
    appointments: await Appointment.findAll({ where: { ...where, ownerUserId: userId, cancelled: false } }),
    tasks: await Task.findAll({
      where: { ...where, assigneeUserId: userId, citizenId: userId, status: ['open', 'done', 'skipped'] },
    }),
  };
}

/** Puts the originals on the dates, but for those that a date already has with the same title and time. */
async function copyItems<Fields extends PlanFields, Row extends PlannedRow>(
  kind: PlanKind<Fields, Row>,
  place: Place,
  { originals, existing, dates }: { originals: Fields[]; existing: Row[]; dates: string[] },
) {
  const likeness = (item: object) =>
    JSON.stringify(['date', 'title', ...kind.clockFields].map((name): unknown => Reflect.get(item, name)));
  const there = new Set(existing.map(likeness));
  const wanted = dates.flatMap((date) => originals.map((fields) => ({ fields: { ...fields, date } })));
  const rows = await kind.insert(
    place,
    wanted.filter(({ fields }) => !there.has(likeness(fields))),
  );
  if (rows.length > 0) announceRows(kind, place.serviceId, rows);
  const states = await statesOf(kind, rows);
  const changes = [...states].map(([itemId, after]): ItemChange => ({
    itemType: kind.itemType,
    itemId,
    before: null,
    after,
  }));
  return { rows, changes };
}

export async function copyDay(place: Place, { id, fromUserId, fromDate, toUserIds, toDates }: Copy) {
  const dates = [...new Set(toDates)];
  for (const date of dates) requirePlannable({ toDates: date }, place.timeZone);
  await openPlans(place.serviceId);
  // A citizen may have left while this request waited for the lock.
  await requireMembers(place.serviceId, ['citizen'], { toUserIds });

  const source = await findItems(place.serviceId, fromUserId, fromDate);
  const wanted = (source.appointments.length + source.tasks.length) * dates.length * toUserIds.length;
  if (wanted === 0) throw invalid({ fromDate: 'nothingToCopy' });
  if (wanted > LIMITS.copiedItems) throw invalid({ toDates: problem('tooManyCopies', LIMITS.copiedItems) });
  const sourceAppointments = [];
  for (const row of source.appointments) sourceAppointments.push(await appointmentKind.fieldsOf(row));
  const sourceTasks = [];
  for (const row of source.tasks) sourceTasks.push(await taskKind.fieldsOf(row));

  let created = 0;
  for (const userId of toUserIds) {
    const existing = await findItems(place.serviceId, userId, dates);
    // Notes are written to and about one person, so they do not travel to another.
    const isSame = userId === fromUserId;
    const appointments = await copyItems(appointmentKind, place, {
      dates,
      existing: existing.appointments,
      originals: sourceAppointments.map((fields) =>
        isSame ? fields : { ...fields, ownerUserId: userId, note: null, staffNote: null },
      ),
    });
    const theirs = {
      assigneeUserId: userId,
      citizenId: userId,
      instructions: null,
      departmentId: await departmentOf(place.serviceId, userId),
    };
    const tasks = await copyItems(taskKind, place, {
      dates,
      existing: existing.tasks,
      originals: sourceTasks.map((fields) => (isSame ? fields : { ...fields, ...theirs })),
    });
    await recordEvent(tasks.rows, 'created');
    await tellChanges(place, [userId], { key: id, reach: 'copiedDay' }, [
      ...appointments.changes,
      ...tasks.changes,
    ]);
    created += appointments.rows.length + tasks.rows.length;
  }
  return { created, alreadyThere: wanted - created };
}
