import { isOwnTask } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { getFirstName } from '../../../utils/names';
import type { TaskEntry } from '../model/entries';
import { rowStyles } from './rowStyles';
import { TaskStatus } from './TaskStatus';

interface Props {
  task: TaskEntry;
  listDate?: string;
  extraDetail?: string;
}

/** The line under a task's title: its status and, while it is open, its progress and warnings. */
export function TaskSummary({ task, listDate, extraDetail }: Props) {
  const { t } = useTranslation();
  const { stepCount, stepsDone, missedCount = 0, assigneeName = '' } = task;
  const details = [
    isOwnTask(task) && t('staffTask.ownTask'),
    stepCount > 0 && t('staffTask.stepProgress', { done: stepsDone, count: stepCount }),
    extraDetail,
  ].filter(Boolean);

  return (
    <View style={rowStyles.summary}>
      <TaskStatus task={task} listDate={listDate} />
      {task.status === 'open' && (
        <>
          {details.length > 0 && <Aside>{details.join(' · ')}</Aside>}
          {task.seriesId && <Icon name="repeat" size={16} color="hint" />}
          {task.important && <Chip tone="pink" icon="flag" label={t('staffTask.important')} />}
          {task.isOffShift && (
            <Chip
              tone="warning"
              icon="account-alert"
              label={t('staffTask.offShift', { name: getFirstName(assigneeName) })}
            />
          )}
          {task.away && <Chip tone="sky" icon="bag-suitcase" label={t('staffTask.away')} />}
          {missedCount > 0 && (
            <Chip icon="history" label={t('overview.missedCount', { count: missedCount })} />
          )}
        </>
      )}
    </View>
  );
}
