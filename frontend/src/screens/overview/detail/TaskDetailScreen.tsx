import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { QueryScreen } from '../../../layouts/ScrollScreen';
import type { RouteProps } from '../../../navigation/routes';
import { TaskDetailContent } from './TaskDetailContent';
import { TaskMenuButton } from './TaskMenuButton';

export function TaskDetailScreen({ route }: RouteProps<'TaskDetail'>) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const query = useApiQuery(api.tasks.get, { id: route.params.id });
  return (
    <QueryScreen
      title={t('staffTask.title')}
      query={query}
      skeleton="cards"
      actions={<TaskMenuButton task={query.data} onDeleted={closeScreen} />}
    >
      {(task) => <TaskDetailContent key={task.id} task={task} />}
    </QueryScreen>
  );
}
