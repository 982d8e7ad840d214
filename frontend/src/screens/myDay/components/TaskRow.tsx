import type { MyDay } from '@dagsro/contract';
import { StyleSheet, View } from 'react-native';
import { TickBox } from '../../../components/TickBox';
import { space } from '../../../theme/metrics';
import { useTaskActions } from '../hooks/useTaskActions';
import type { TaskEntry } from '../model/dayEntries';
import { getTaskSubtitle } from '../model/entryText';
import { EntryActionsButton } from './EntryActionsButton';
import { EntryCard } from './EntryCard';

export function TaskRow({ day, entry }: { day: MyDay; entry: TaskEntry }) {
  const { status, title } = entry.task;
  const { canTick, completeTask, undoLastTick } = useTaskActions(entry.task);
  const controls = (
    <View style={styles.controls}>
      <EntryActionsButton entry={entry} />
      {(status === 'open' || status === 'done') && (
        <TickBox
          size={36}
          label={title}
          checked={status === 'done'}
          disabled={!canTick}
          onChange={(checked) => (checked ? completeTask() : undoLastTick())}
        />
      )}
    </View>
  );
  return (
    <EntryCard day={day} entry={entry} subtitle={getTaskSubtitle(entry, day.date)} trailing={controls} />
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', paddingRight: space.sm } });
