import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toasts';
import { useApiForm, type ApiForm } from '../../hooks/useApiForm';
import type { SendRequest } from '../../hooks/useApiMutation';
import { toPlanForm } from './planValues';
import { toTaskInput, toTaskValues, validateTaskInput, type TaskDraft, type TaskValues } from './taskValues';
import { useConfirmEditScope } from './useConfirmEditScope';

export function useTaskForm(task: TaskDraft): ApiForm<TaskValues> {
  const { t } = useTranslation();
  const form = useApiForm({
    defaults: toTaskValues(task),
    save: task.version === undefined ? createTask : updateTask,
  });
  const confirmEditScope = useConfirmEditScope(toPlanForm(form), task.status !== 'open');

  async function createTask(values: TaskValues, sendRequest: SendRequest): Promise<boolean> {
    const input = { ...toTaskInput(values), serviceId: task.serviceId };
    validateTaskInput(api.tasks.create, input);
    const { title } = await sendRequest(api.tasks.create, input);
    showToast({ tone: 'success', text: t('planning.created', { title }) });
    return true;
  }

  async function updateTask(values: TaskValues, sendRequest: SendRequest): Promise<boolean> {
    const input = toTaskInput(values);
    validateTaskInput(api.tasks.update, input);
    const scopeInput = await confirmEditScope();
    if (!scopeInput) return false;
    await sendRequest(api.tasks.update, { ...input, ...scopeInput });
    showToast({ tone: 'success', text: t('planning.updated', { title: values.title.trim() }) });
    return true;
  }

  return form;
}
