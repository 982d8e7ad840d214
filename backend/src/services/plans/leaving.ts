// What happens to appointments and tasks when someone leaves a service. It runs as the system.
import { Op } from 'sequelize';
import type { Place } from '../../caller';
import { now } from '../../database/work';
import { Appointment, AwayPeriod, PlanChange, Series, Task } from '../../models';
import { todayIn } from '../localTime';
import { distinctIds } from '../people';
import { appointmentKind } from './appointmentKind';
import { KINDS, openPlans } from './fill';
import { endSeries } from './following';
import type { PlanKind, PlannedRow } from './kind';
import { applyPatch, discard } from './occurrences';
import { announceRows, publishing } from './publish';
import { taskKind } from './taskKind';

/** Sets a field to null in the templates of the service's series that have this value in it. */
export async function clearFromSeries(serviceId: string, field: string, value: string): Promise<void> {
  await openPlans(serviceId);
  for (const series of await Series.findAll({ where: { serviceId, [`template.${field}`]: value } })) {
    await series.update({ template: { ...series.template, [field]: null } });
  }
}

/** Empties a field of the rows. Each series among them is told as one change. */
async function clearFromRows(kind: PlanKind, place: Place, rows: PlannedRow[], field: string): Promise<void> {
  for (const key of distinctIds(rows.map((row) => row.seriesId ?? row.id))) {
    const group = rows.filter((row) => (row.seriesId ?? row.id) === key);
    const extent = group[0]?.seriesId ? { seriesId: key, from: todayIn(place.timeZone) } : { id: key };
    await publishing(kind, place, extent, async () => {
      for (const row of group) await applyPatch(kind, place, row, { [field]: null });
    });
  }
}

/** Their series stop, and their coming appointments and the open tasks for or about them go. */
async function dropOwnPlans(place: Place, userId: string): Promise<void> {
  const { serviceId } = place;
  const today = todayIn(place.timeZone);
  const live = { serviceId, deletedAt: null };
  const appointments = await Appointment.findAll({
    where: { ...live, ownerUserId: userId, endsAt: { [Op.gt]: now() } },
  });
  const tasks = await Task.findAll({
    where: { ...live, citizenId: userId, status: 'open', carriedUntil: { [Op.gt]: now() } },
    lock: true,
  });
  for (const row of appointments) await discard(appointmentKind, row);
  for (const row of tasks) await discard(taskKind, row);
  for (const series of await Series.findAll({ where: { serviceId, subjectId: userId } })) {
    await endSeries(KINDS[series.itemType], place, series, today);
  }
  await PlanChange.destroy({ where: { serviceId, citizenId: userId, seenAt: null } });
  await AwayPeriod.destroy({ where: { serviceId, citizenId: userId, from: { [Op.gt]: today } } });
  await AwayPeriod.update({ to: today }, { where: { serviceId, citizenId: userId, to: { [Op.gt]: today } } });
  announceRows(appointmentKind, serviceId, appointments);
  announceRows(taskKind, serviceId, tasks);
}

/** Their open tasks and series go back to the pool, and they stop being a companion. */
async function releaseDuties(place: Place, userId: string): Promise<void> {
  const live = { serviceId: place.serviceId, deletedAt: null };
  await clearFromSeries(place.serviceId, 'assigneeUserId', userId);
  await clearFromSeries(place.serviceId, 'companionUserId', userId);
  const tasks = await Task.findAll({
    where: { ...live, assigneeUserId: userId, status: 'open' },
    lock: true,
  });
  await clearFromRows(taskKind, place, tasks, 'assigneeUserId');
  const appointments = await Appointment.findAll({
    where: { ...live, companionUserId: userId, endsAt: { [Op.gt]: now() } },
  });
  await clearFromRows(appointmentKind, place, appointments, 'companionUserId');
}

export async function leavePlans(
  place: Place,
  { userId, role }: { userId: string; role: string },
): Promise<void> {
  await openPlans(place.serviceId);
  await dropOwnPlans(place, userId);
  if (role === 'staff') await releaseDuties(place, userId);
}
