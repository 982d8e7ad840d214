import { clockTimeIn, isOwnTask } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { TickBox } from '../../../components/TickBox';
import { Touchable } from '../../../components/Touchable';
import { useCramped } from '../../../hooks/useCramped';
import { useNow } from '../../../hooks/useNow';
import { useOffline } from '../../../hooks/useOffline';
import { useDayServices } from '../../../hooks/useServices';
import type { useTaskTicks } from '../../../hooks/useTaskTicks';
import { makeStyles } from '../../../theme/makeStyles';
import { radius, space } from '../../../theme/metrics';
import { joinLabelParts } from '../../../utils/joinText';
import type { TaskEntry } from '../model/entries';
import { formatOtherDate, summarizeTask } from '../model/taskText';
import { HeightLock } from './HeightLock';
import { rowStyles } from './rowStyles';
import { getRowLabel, RowText, type RowTextProps } from './RowText';
import { TaskRowAction } from './TaskRowAction';

export type SetTaskStatus = ReturnType<typeof useTaskTicks>['setStatus'];

interface TextProps {
  task: TaskEntry;
  listDate: string;
  serviceName?: string;
  hideCitizenName: boolean;
}

function useRowText({ task, listDate, serviceName, hideCitizenName }: TextProps): RowTextProps {
  // Subscribes the memoised row to language changes.
  useTranslation();
  return {
    title: task.title,
    citizenName: hideCitizenName ? undefined : task.citizenName,
    summary: summarizeTask(task, { now: useNow(), listDate, extraDetail: serviceName }),
    isClosed: task.status !== 'open',
    isCancelled: task.status === 'cancelled',
  };
}

/** Identifies the task in accessibility labels. A title alone can occur several times in one list. */
function useTaskLabel({ task, listDate, serviceName }: TextProps): string {
  const departments = useDayServices('staff').flatMap((service) => service.departments);
  const department = departments.find(({ id }) => id === task.departmentId);
  const time = task.dueAt && clockTimeIn(task.dueAt, task.timeZone);
  const date = formatOtherDate(task.date, listDate);
  return joinLabelParts([task.title, task.citizenName ?? department?.name, date, time, serviceName]);
}

interface Props extends TextProps {
  /** Marks the task that the tablet's detail pane shows. */
  isHighlighted: boolean;
  onSetStatus: SetTaskStatus;
  onOpen: (taskId: string) => void;
  /** Called on a long press. */
  onSelect: (taskId: string) => void;
}

const isAssignable = (task: TaskEntry) => task.status === 'open' && !isOwnTask(task);

export function TaskListRow({ isHighlighted, onSetStatus, onOpen, onSelect, ...props }: Props) {
  const { task } = props;
  const text = useRowText(props);
  const styles = useStyles();
  const isOffline = useOffline();
  const isStacked = useCramped();
  const taskLabel = useTaskLabel(props);
  const setDone = (isDone: boolean) => onSetStatus(task, { status: isDone ? 'done' : 'open' });

  return (
    <HeightLock isLocked={task.status !== 'open'}>
      <View testID="task" style={[rowStyles.row, isStacked && styles.stackedRow]}>
        {isHighlighted && <View style={styles.highlight} />}
        {task.status === 'open' || task.status === 'done' ? (
          <TickBox
            label={taskLabel}
            checked={task.status === 'done'}
            disabled={isOffline}
            onChange={setDone}
          />
        ) : (
          <View style={rowStyles.leading}>
            <IconTile
              icon={task.status === 'skipped' ? 'debug-step-over' : 'close'}
              tone="neutral"
              size={30}
            />
          </View>
        )}
        <Touchable
          label={getRowLabel(text)}
          onPress={() => onOpen(task.id)}
          onLongPress={isAssignable(task) ? () => onSelect(task.id) : undefined}
          style={[rowStyles.textColumn, isStacked && styles.stackedTextColumn]}
        >
          <RowText {...text} />
        </Touchable>
        <View style={styles.action}>
          <TaskRowAction
            task={task}
            taskLabel={taskLabel}
            disabled={isOffline}
            onUndo={() => setDone(false)}
          />
        </View>
      </View>
    </HeightLock>
  );
}

interface SelectableProps extends TextProps {
  isSelected: boolean;
  onSelect: (taskId: string) => void;
}

/** A task's row in selection mode, where the whole row is one checkbox. */
export function SelectableTaskRow({ isSelected, onSelect, ...props }: SelectableProps) {
  const { t } = useTranslation();
  const { task } = props;
  const text = useRowText(props);
  const { assigneeName, assigneePhotoPath = null } = task;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={`${getRowLabel(text)}, ${assigneeName ?? t('overview.counts.notTaken')}`}
      disabled={!isAssignable(task)}
      onPress={() => onSelect(task.id)}
      style={rowStyles.row}
    >
      <View style={rowStyles.leading}>
        <Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={28} color="primary" />
      </View>
      <View style={rowStyles.textColumn}>
        <RowText {...text} />
      </View>
      {assigneeName && !isOwnTask(task) ? (
        <View style={rowStyles.leading}>
          <Avatar person={{ displayName: assigneeName, photoPath: assigneePhotoPath }} size={36} />
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, totalTextScale }) => ({
  stackedRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  stackedTextColumn: { minWidth: '75%' },
  // Equal for every action, so that a title does not wrap differently after a tick.
  action: { minWidth: 68 * totalTextScale, alignItems: 'flex-end' },
  highlight: {
    position: 'absolute',
    left: 0,
    top: space.md,
    bottom: space.md,
    width: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
