import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { QueryScreen } from '../../../layouts/ScrollScreen';
import type { RouteProps } from '../../../navigation/routes';
import { TaskDetailContent } from './TaskDetailContent';
import { TaskMenuButton } from './TaskMenuButton';

export function TaskDetailScreen({ route }: RouteProps<'TaskDetail'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(api.tasks.get, { id: route.params.id });
  return (
    <QueryScreen
      title={t('staffTask.title')}
      query={query}
      skeleton="cards"
      actions={<TaskMenuButton task={query.data} onDeleted={navigation.goBack} />}
    >
      {(task) => <TaskDetailContent key={task.id} task={task} />}
    </QueryScreen>
  );
}
