import { api, MISSED_DAYS } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Aside } from '../../components/Aside';
import { Card } from '../../components/Card';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { createTaskEntryMapper } from './model/entries';
import { TaskLinkRow } from './task/TaskLinkRow';
import { useClock } from './useClock';

export function MissedTasksScreen({ route }: RouteProps<'MissedTasks'>) {
  const { t } = useTranslation();
  const query = usePagedQuery(api.tasks.listMissed, { seriesId: route.params?.seriesId });
  const people = query.pages?.flatMap((page) => page.people) ?? [];
  const toTaskEntry = createTaskEntryMapper(people, useClock());
  return (
    <ListScreen
      title={t('overview.missedTitle')}
      subtitle={t('overview.missedPeriod', { days: MISSED_DAYS })}
      query={query}
      items={query.data}
      header={Boolean(query.data?.length) && <Aside>{t('overview.missedHint')}</Aside>}
      empty={{ icon: 'check-all', title: t('overview.noMissed') }}
      renderItem={(task) => (
        <Card padded={false}>
          <TaskLinkRow task={toTaskEntry(task)} />
        </Card>
      )}
    />
  );
}
