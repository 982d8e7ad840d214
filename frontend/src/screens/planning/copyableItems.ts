import { clockTimeIn, dateIn, type Membership, type MyDay } from '@dagsro/contract';

interface CopyableItem {
  id: string;
  title: string;
  picture: string;
  clockTime: string | null;
}

/** What `myDay.copy` copies from `day`: the service's uncancelled appointments and tasks of that date. */
export function listCopyableItems(day: MyDay, { serviceId, timeZone }: Membership): CopyableItem[] {
  const appointments = day.timeline
    .filter((item) => item.type === 'appointment' && item.serviceId === serviceId && !item.cancelled)
    .filter((item) => dateIn(item.startsAt, timeZone) === day.date)
    .map((item) => ({ ...item, clockTime: clockTimeIn(item.startsAt, timeZone) }));
  const tasks = day.tasks
    .filter((task) => task.serviceId === serviceId && task.status !== 'cancelled' && task.date === day.date)
    .map((task) => ({ ...task, clockTime: task.dueAt && clockTimeIn(task.dueAt, timeZone) }));
  return [...appointments, ...tasks];
}
