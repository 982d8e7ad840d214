import { isOwnTask } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskEntry } from '../model/entries';
import { LinkRow } from './LinkRow';
import { TaskSummary } from './TaskSummary';

interface Props {
  task: TaskEntry;
  listDate?: string;
  /** Replaces the status and assignee under the title. */
  children?: ReactNode;
}

/** Opens a task's detail. It has no checkbox, for lists from which a closed task disappears. */
export function TaskLinkRow({ task, listDate, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assignee = isOwnTask(task) ? undefined : (task.assigneeName ?? t('overview.counts.notTaken'));
  return (
    <LinkRow
      picture={task.picture}
      title={task.title}
      citizenName={task.citizenName}
      isCancelled={task.status === 'cancelled'}
      onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
    >
      {children ?? <TaskSummary task={task} listDate={listDate} extraDetail={assignee} />}
    </LinkRow>
  );
}
