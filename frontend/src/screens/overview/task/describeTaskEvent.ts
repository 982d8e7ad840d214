import type { TaskEvent } from '@dagsro/contract';
import type { TFunction } from 'i18next';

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

/** What happened in `event`, without its actor, time or note. */
export function describeTaskEvent({ kind, detail }: TaskEvent, t: TFunction): string {
  if (kind === 'skipped')
    return t('taskHistory.skipped', { reason: t(`staffTask.skipReasons.${detail.skipReason ?? 'other'}`) });
  if (kind === 'assigned') return t('taskHistory.assigned', { name: detail.assigneeName });
  if (kind === 'stepDone' || kind === 'stepUndone')
    return t(`taskHistory.${kind}`, { step: detail.stepTitle });
  if (kind === 'edited') {
    const fieldNames = EDITABLE_FIELDS.filter((field) => detail.fields?.includes(field)).map((field) =>
      t(`taskHistory.fields.${field}`),
    );
    if (fieldNames.length > 0) return t('taskHistory.editedFields', { fields: fieldNames.join(', ') });
  }
  return t(`taskHistory.${kind}`);
}
