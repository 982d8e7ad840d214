import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useOffline } from '../../../hooks/useOffline';
import { makeStyles } from '../../../theme/makeStyles';
import { space } from '../../../theme/metrics';
import type { TaskEntry } from '../model/entries';
import { ReassignSheet } from '../task/ReassignSheet';
import { useTaskAssignment } from '../task/useTaskAssignment';

/** Takes, gives back or reassigns the selected `tasks`. The selection is kept if the request fails. */
export function SelectionBar({ tasks, onClose }: { tasks: TaskEntry[]; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useOffline();
  const { takeTasks, assignTasks } = useTaskAssignment();
  const [isReassigning, setReassigning] = useState(false);
  const [firstTask] = tasks;
  const ids = tasks.map(({ id }) => id);
  const spansServices = tasks.some(({ serviceId }) => serviceId !== firstTask?.serviceId);
  const button = { size: 'small', disabled: isOffline || !firstTask, style: styles.button } as const;

  async function closeOnSuccess(request: Promise<boolean>): Promise<void> {
    if (await request) onClose();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.header}>
        <Text weight="bold" aria-live="polite" maxScale={1.5} style={styles.count}>
          {t('overview.selectedCount', { count: tasks.length })}
        </Text>
        <IconButton
          icon="close"
          tone="neutral"
          size={36}
          label={t('overview.stopSelecting')}
          onPress={onClose}
        />
      </View>
      {spansServices && <Aside maxScale={1.3}>{t('overview.reassignOneService')}</Aside>}
      <View style={styles.buttons}>
        <Button {...button} label={t('staffTask.take')} onPress={() => closeOnSuccess(takeTasks(ids))} />
        <Button
          {...button}
          kind="tonal"
          label={t('staffTask.giveBack')}
          onPress={() => closeOnSuccess(assignTasks(ids, null))}
        />
        <Button
          {...button}
          kind="tonal"
          label={t('staffTask.reassign')}
          disabled={button.disabled || spansServices}
          onPress={() => setReassigning(true)}
        />
      </View>
      {isReassigning && firstTask && (
        <ReassignSheet
          serviceId={firstTask.serviceId}
          date={firstTask.date}
          onSelect={(assigneeUserId) => closeOnSuccess(assignTasks(ids, assigneeUserId))}
          onClose={() => setReassigning(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
  button: { flexGrow: 1 },
}));
