import { api } from '@dagsro/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeading } from '../../../components/SectionHeading';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { QueryFallback } from '../../../layouts/QueryFallback';
import { makeStyles } from '../../../theme/makeStyles';
import { space } from '../../../theme/metrics';
import { TaskDetailContent } from './TaskDetailContent';
import { TaskMenuButton } from './TaskMenuButton';

function TaskLoader({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const query = useApiQuery(api.tasks.get, { id: taskId });
  if (!query.data) return <QueryFallback query={query} skeleton="cards" />;
  return (
    <>
      <SectionHeading title={t('staffTask.title')} trailing={<TaskMenuButton task={query.data} />} />
      <TaskDetailContent task={query.data} />
    </>
  );
}

/** The detail beside the list on a tablet. */
export const TaskDetailPane = memo(function TaskDetailPane({ taskId }: { taskId?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <ScrollView key={taskId} contentContainerStyle={styles.content}>
        {taskId ? (
          <TaskLoader taskId={taskId} />
        ) : (
          <EmptyState icon="gesture-tap" title={t('overview.chooseTask')} />
        )}
      </ScrollView>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  pane: { flex: 1, borderLeftWidth: 1, borderColor: colors.divider },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xl },
}));
