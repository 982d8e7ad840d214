import { isOwnTask } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Touchable } from '../../../components/Touchable';
import { roundedSquare, TARGET } from '../../../theme/metrics';
import type { TaskEntry } from '../model/entries';
import { AssigneeSheet } from './AssigneeSheet';
import { useTaskAssignment } from './useTaskAssignment';

interface Props {
  task: TaskEntry;
  /** Identifies the task in accessibility labels. */
  taskLabel: string;
  disabled: boolean;
}

function TakeButton({ task, taskLabel, disabled }: Props) {
  const { t } = useTranslation();
  const { takeTasks } = useTaskAssignment();
  const [isPending, setPending] = useState(false);

  function takeTask(): void {
    setPending(true);
    void takeTasks([task.id]).finally(() => setPending(false));
  }

  return (
    <Button
      kind="outline"
      size="small"
      label={t('staffTask.take')}
      accessibilityLabel={t('staffTask.takeTask', { title: taskLabel })}
      disabled={disabled || isPending}
      onPress={takeTask}
    />
  );
}

function AssigneeButton({ task, taskLabel, disabled }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { assigneeName = '', assigneePhotoPath = null } = task;
  return (
    <>
      <Touchable
        label={t('staffTask.changeAssignee', { title: taskLabel, name: assigneeName })}
        disabled={disabled}
        onPress={() => setSheetOpen(true)}
        style={roundedSquare(TARGET)}
      >
        <Avatar person={{ displayName: assigneeName, photoPath: assigneePhotoPath }} size={36} />
      </Touchable>
      {isSheetOpen && <AssigneeSheet task={task} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

/** The control at the end of a task's row: Undo, Take, or the assignee. */
export function TaskRowAction({ onUndo, ...props }: Props & { onUndo: () => void }) {
  const { t } = useTranslation();
  const { task, taskLabel, disabled } = props;
  if (task.status === 'done' || task.status === 'skipped') {
    return (
      <Button
        kind="text"
        size="small"
        label={t('staffTask.undo')}
        accessibilityLabel={t('staffTask.undoTask', { title: taskLabel })}
        disabled={disabled}
        onPress={onUndo}
      />
    );
  }
  if (task.status === 'cancelled' || isOwnTask(task)) return null;
  return task.assigneeUserId ? <AssigneeButton {...props} /> : <TakeButton {...props} />;
}
