import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useOffline } from '../../../hooks/useOffline';
import type { TaskEntry } from '../model/entries';
import { AssigneeSheet } from '../task/AssigneeSheet';

export function AssigneeRow({ task, isEditable }: { task: TaskEntry; isEditable: boolean }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { assigneeName, assigneePhotoPath = null } = task;
  return (
    <>
      <ListRow
        leading={
          assigneeName && (
            <Avatar person={{ displayName: assigneeName, photoPath: assigneePhotoPath }} size={40} />
          )
        }
        icon={assigneeName ? undefined : 'account-question-outline'}
        tone="sky"
        title={assigneeName ?? t('overview.counts.notTaken')}
        subtitle={assigneeName ? t('staffTask.assignee') : isEditable && t('staffTask.notTakenHint')}
        disabled={isOffline}
        onPress={isEditable ? () => setSheetOpen(true) : undefined}
      />
      {isSheetOpen && <AssigneeSheet task={task} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
