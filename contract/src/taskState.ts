import type { TaskStatus } from './endpoints/tasks';

interface Timed {
  status: TaskStatus;
  date: string;
  dueAt: Date | string | null;
  missedAt: Date | string | null;
}

export type TaskState = TaskStatus | 'overdue' | 'missed';

/** Where a task stands at a moment. `today` is the date in its service's zone. */
export function taskState(task: Timed, now: number, today: string): TaskState {
  if (task.status !== 'open') return task.status;
  if (task.missedAt && new Date(task.missedAt).getTime() <= now) return 'missed';
  const late = task.dueAt ? new Date(task.dueAt).getTime() < now : task.date < today;
  return late ? 'overdue' : 'open';
}

/** A task that the citizen does, unlike a staff task about them or a house task. */
export function isOwnTask(task: { assigneeUserId: string | null; citizenId: string | null }): boolean {
  return task.citizenId !== null && task.citizenId === task.assigneeUserId;
}
