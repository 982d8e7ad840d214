import { isOwnTask, latest, type TaskDetail } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Picture } from '../../../components/Picture';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { useDayServices } from '../../../hooks/useServices';
import { space } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/joinText';
import { createTaskEntryMapper } from '../model/entries';
import { getEventDetails, getEventTitle } from '../model/eventText';
import { isAssigneeOffShift } from '../model/shifts';
import { summarizeTask } from '../model/taskText';
import { useOverviewQuery } from '../overviewQueries';
import { SummaryLine } from '../task/RowText';
import { useClock } from '../useClock';
import { AssigneeRow } from './AssigneeRow';
import { CitizenSection } from './CitizenSection';
import { OutcomeButtons } from './OutcomeButtons';
import { TaskSteps } from './TaskSteps';

export function TaskDetailContent({ task }: { task: TaskDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useClock();
  const today = useLocalToday();
  const { serviceId, seriesId, deletedAt, history = [] } = task;
  const service = useDayServices('staff').find((membership) => membership.serviceId === serviceId);
  const department = service?.departments.find(({ id }) => id === task.departmentId);
  const citizen = task.people.find(({ id }) => id === task.citizenId);

  // The overview is usually cached, and has the shifts and missed counts that the task lacks.
  const overview = useOverviewQuery(latest(today, task.date)).data;
  const missedCount = overview?.missed.find((series) => series.seriesId === seriesId)?.count;
  const entry = createTaskEntryMapper(task.people, clock)(task);
  const isOffShift = overview && isAssigneeOffShift(entry, overview, clock.now);

  return (
    <>
      {deletedAt && <Notice tone="warning" icon="trash-can-outline" text={t('staffTask.deleted')} />}
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <Picture picture={task.picture} size={56} />
          <View style={styles.textColumn}>
            <Text role="heading" aria-level={2} variant="heading">
              {task.title}
            </Text>
            <Aside>{joinDetails([citizen?.displayName, department?.name, service?.serviceName])}</Aside>
          </View>
        </View>
        {!deletedAt && <SummaryLine {...summarizeTask({ ...entry, isOffShift }, { now: clock.now })} />}
        {!deletedAt && <OutcomeButtons task={task} />}
      </Card>

      <RowGroup>
        {!isOwnTask(task) && <AssigneeRow task={entry} isEditable={task.status === 'open' && !deletedAt} />}
        {seriesId && missedCount && (
          <ListRow
            icon="history"
            tone="warning"
            title={t('overview.missedCount', { count: missedCount })}
            onPress={() => navigation.navigate('MissedTasks', { seriesId })}
          />
        )}
      </RowGroup>

      <RowGroup title={t('staffTask.instructions')}>
        {task.instructions && (
          <Text selectable style={styles.paragraph}>
            {task.instructions}
          </Text>
        )}
      </RowGroup>
      <TaskSteps task={task} />
      {citizen && <CitizenSection serviceId={serviceId} citizen={citizen} date={latest(today, task.date)} />}

      <RowGroup title={t('taskHistory.title')}>
        {[...history].reverse().map((event) => (
          <ListRow
            key={event.sequence}
            title={getEventTitle(event)}
            subtitle={getEventDetails(event, entry.timeZone, clock.now)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  textColumn: { flex: 1 },
  paragraph: { padding: space.lg },
});
