import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { useMe } from '../../../contexts/me';
import { useOffline } from '../../../hooks/useOffline';
import type { TaskEntry } from '../model/entries';
import { ReassignSheet } from './ReassignSheet';
import { useTaskAssignment } from './useTaskAssignment';

/** Take, give back and reassign for one open staff task. It is visible while mounted. */
export function AssigneeSheet({ task, onClose }: { task: TaskEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const userId = useMe().user.id;
  const { takeTasks, assignTasks } = useTaskAssignment();
  const [isReassigning, setReassigning] = useState(false);
  const { id, serviceId, date, assigneeUserId } = task;
  const assignTask = (newAssigneeId: string | null) => void assignTasks([id], newAssigneeId);

  if (isReassigning) {
    return (
      <ReassignSheet
        serviceId={serviceId}
        date={date}
        assigneeUserId={assigneeUserId}
        onSelect={assignTask}
        onClose={onClose}
      />
    );
  }

  const actions: SheetAction[] = [];
  if (!assigneeUserId) {
    actions.push({
      label: t('staffTask.take'),
      icon: 'hand-back-right',
      onPress: () => void takeTasks([id]),
    });
  }
  if (assigneeUserId && assigneeUserId !== userId) {
    actions.push({
      label: t('staffTask.takeOver', { name: task.assigneeName }),
      icon: 'hand-back-right',
      onPress: () => assignTask(userId),
    });
  }
  if (assigneeUserId) {
    actions.push({ label: t('staffTask.giveBack'), icon: 'undo-variant', onPress: () => assignTask(null) });
  }
  actions.push({
    label: t('staffTask.reassign'),
    icon: 'account-arrow-right',
    keepOpen: true,
    onPress: () => setReassigning(true),
  });
  return (
    <ActionSheet
      visible
      title={task.title}
      actions={actions.map((action) => ({ ...action, disabled: isOffline }))}
      onClose={onClose}
    />
  );
}
