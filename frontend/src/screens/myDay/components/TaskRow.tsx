import type { MyDay } from '@dagsro/contract';
import { StyleSheet, View } from 'react-native';
import { TickBox } from '../../../components/TickBox';
import { useCramped } from '../../../hooks/useCramped';
import { space } from '../../../theme/metrics';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { useTaskActions } from '../hooks/useTaskActions';
import type { TaskEntry } from '../model/dayEntries';
import { getEntryLabel, getTaskSubtitle } from '../model/entryText';
import { EntryActionsButton } from './EntryActionsButton';
import { EntryCard } from './EntryCard';

export function TaskRow({ day, entry }: { day: MyDay; entry: TaskEntry }) {
  const { status } = entry.task;
  const { canTick, completeTask, undoLastTick } = useTaskActions(entry.task);
  const isCompact = useCompactLayout();
  // A cramped card already puts the controls above its text.
  const isCramped = useCramped();
  const controls = (
    <View style={isCompact && !isCramped ? styles.column : styles.row}>
      <EntryActionsButton entry={entry} />
      {(status === 'open' || status === 'done') && (
        <TickBox
          size={36}
          label={getEntryLabel(entry)}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: space.sm },
  column: { flexDirection: 'column-reverse', padding: space.xs },
});
