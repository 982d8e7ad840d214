import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { EditLoader } from '../../layouts/EditLoader';
import type { RouteProps } from '../../navigation/routes';
import { NewPlanLoader } from './NewPlanLoader';
import { TaskForm } from './TaskForm';
import type { TaskDraft } from './taskValues';
import { useDefaultDepartmentId } from './useDefaultDepartmentId';

function EditTaskScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useApiQuery(api.tasks.get, { id });
  const title = t('taskForm.editTitle');
  return (
    <EditLoader title={title} query={query}>
      {(task) => <TaskForm title={title} task={task} />}
    </EditLoader>
  );
}

/** A task with a `citizenId` starts as that citizen's own, and any other as a house task. */
function NewTaskForm({ title, task }: { title: string; task: TaskDraft }) {
  const departmentId = useDefaultDepartmentId(task.serviceId, task.citizenId ?? null);
  return <TaskForm title={title} task={{ ...task, departmentId, assigneeUserId: task.citizenId }} />;
}

export function TaskFormScreen({ route: { params } }: RouteProps<'TaskForm'>) {
  const { t } = useTranslation();
  if ('id' in params) return <EditTaskScreen id={params.id} />;
  const title = t('taskForm.newTitle');
  return (
    <NewPlanLoader title={title} userId={params.citizenId}>
      {(newItem) => <NewTaskForm title={title} task={{ ...params, ...newItem }} />}
    </NewPlanLoader>
  );
}
