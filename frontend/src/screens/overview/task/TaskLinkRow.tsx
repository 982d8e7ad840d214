import { isOwnTask, type TaskEvent } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../utils/joinText';
import type { TaskEntry } from '../model/entries';
import { getEventDetails, getEventTitle } from '../model/eventText';
import { formatOtherDate, summarizeTask } from '../model/taskText';
import { LinkRow } from './LinkRow';

interface Props {
  task: TaskEntry;
  listDate?: string;
  /** Replaces the status and assignee under the title. */
  event?: TaskEvent;
}

/** Opens a task's detail. It has no checkbox, for lists from which a closed task disappears. */
export function TaskLinkRow({ task, listDate, event }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const assignee = isOwnTask(task) ? undefined : (task.assigneeName ?? t('overview.counts.notTaken'));
  return (
    <LinkRow
      picture={task.picture}
      title={event ? joinDetails([task.title, formatOtherDate(task.date, listDate)]) : task.title}
      citizenName={task.citizenName}
      isCancelled={task.status === 'cancelled'}
      summary={
        event
          ? { text: `${getEventTitle(event)}\n${getEventDetails(event, task.timeZone, now)}` }
          : summarizeTask(task, { now, listDate, extraDetail: assignee })
      }
      onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
    />
  );
}
