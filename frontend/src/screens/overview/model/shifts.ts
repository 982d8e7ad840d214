import { dateIn, isOwnTask, type DayShift, type TaskOverview, type TaskRow } from '@dagsro/contract';
import { formatTimeRange } from '../../../utils/timeRangeText';

export function findShifts(shifts: DayShift[], serviceId: string, userId: string): DayShift[] {
  return shifts.filter((shift) => shift.serviceId === serviceId && shift.staffUserId === userId);
}

/**
 * Whether an open staff task's assignee has no shift at its due time, or at `now` if it was due earlier today.
 * An untimed or carried-over task only needs a shift at some time on `date`. False for a service without
 * shifts on `date`.
 */
export function isAssigneeOffShift(
  task: TaskRow & { timeZone: string },
  { date, shifts }: Pick<TaskOverview, 'date' | 'shifts'>,
  now: number,
): boolean {
  // `shifts` lacks those that start after `date`.
  if (task.status !== 'open' || !task.assigneeUserId || isOwnTask(task) || task.date > date) return false;
  if (!shifts.some((shift) => shift.serviceId === task.serviceId)) return false;

  const assigneeShifts = findShifts(shifts, task.serviceId, task.assigneeUserId);
  if (!task.dueAt || task.date < date) return assigneeShifts.length === 0;
  const dueAt = Date.parse(task.dueAt);
  const instant = dueAt < now && dateIn(now, task.timeZone) === date ? now : dueAt;
  return !assigneeShifts.some(
    ({ startsAt, endsAt }) => Date.parse(startsAt) <= instant && instant <= Date.parse(endsAt),
  );
}

/** For example "07:00–11:00, 15:00–23:00". Empty without shifts. */
export function formatShifts(shifts: DayShift[], getTimeZone: (serviceId: string) => string): string {
  const spans = [...shifts]
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt))
    .map((shift) => formatTimeRange(shift, getTimeZone(shift.serviceId)));
  // Consecutive night shifts overlap the same date and have equal times.
  return [...new Set(spans)].join(', ');
}
