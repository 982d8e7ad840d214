import type { TaskEvent } from '@dagsro/contract';
import { i18n } from '../../../i18n';
import { formatInstant } from '../../../utils/dateLabels';

const EDITABLE_FIELDS = [
  'title',
  'date',
  'dueTime',
  'picture',
  'departmentId',
  'citizenId',
  'instructions',
  'important',
  'steps',
] as const;

export function getEventTitle({ kind, detail }: TaskEvent): string {
  if (kind === 'skipped')
    return i18n.t('taskHistory.skipped', {
      reason: i18n.t(`staffTask.skipReasons.${detail.skipReason ?? 'other'}`),
    });
  if (kind === 'assigned') return i18n.t('taskHistory.assigned', { name: detail.assigneeName });
  if (kind === 'stepDone' || kind === 'stepUndone')
    return i18n.t(`taskHistory.${kind}`, { step: detail.stepTitle });
  if (kind === 'edited') {
    const fieldNames = EDITABLE_FIELDS.filter((field) => detail.fields?.includes(field)).map((field) =>
      i18n.t(`taskHistory.fields.${field}`),
    );
    if (fieldNames.length > 0) return i18n.t('taskHistory.editedFields', { fields: fieldNames.join(', ') });
  }
  return i18n.t(`taskHistory.${kind}`);
}

/** The event's note, if any, and on the next line its actor and time. */
export function getEventDetails(
  { actorName, createdAt, detail }: TaskEvent,
  timeZone: string,
  now: number,
): string {
  const actorAndTime = `${actorName ?? i18n.t('staffTask.system')} ${formatInstant(createdAt, timeZone, now)}`;
  return detail.note ? `${detail.note}\n${actorAndTime}` : actorAndTime;
}
