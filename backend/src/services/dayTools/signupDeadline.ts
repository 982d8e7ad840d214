import type { DeadlineFields } from '@dagsro/contract';
import { invalid } from '../../refusal';
import { instantAt, requirePlannable } from '../localTime';

/** Returns the deadline as an instant, or null if none is set. Refuses one that is after `startsAt`. */
export function resolveDeadline(
  { date, deadlineDate, deadlineTime }: DeadlineFields & { date: string },
  startsAt: Date,
  timeZone: string,
): Date | null {
  if (deadlineDate && !deadlineTime) throw invalid({ deadlineTime: 'required' });
  if (!deadlineTime) return null;
  requirePlannable({ deadlineDate }, timeZone);
  if (deadlineDate && deadlineDate > date) throw invalid({ deadlineDate: 'deadlineAfterStart' });
  const deadline = instantAt(deadlineDate ?? date, deadlineTime, timeZone);
  if (deadline > startsAt) throw invalid({ deadlineTime: 'deadlineAfterStart' });
  return deadline;
}
