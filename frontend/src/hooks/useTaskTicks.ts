import { api, type InputOf, type Task, type TaskRow, type TaskStep } from '@dagsro/contract';
import { notifyManager, useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDevice } from '../contexts/device';
import { useMe } from '../contexts/me';
import { parseQueryKey } from '../services/api/queryKeys';
import { useSendRequest } from './useApiMutation';
import { useOptimisticMutation } from './useOptimisticMutation';

type TickableTask = TaskRow & { steps?: TaskStep[] };
type StatusInput = Omit<InputOf<typeof api.tasks.setStatus>, 'id'>;

interface TaskMutation {
  task: TickableTask;
  optimisticFields: Partial<Task>;
  request(): Promise<unknown>;
}

const TASK_QUERY_FILTER = {
  predicate: ({ queryKey }: Query) => parseQueryKey(queryKey).endpoint?.topics?.includes('tasks') ?? false,
};

/** Merges `fields` into the object with `id` at any depth of `data`. Unchanged objects keep their identity. */
function patchById(data: unknown, id: string, fields: object): unknown {
  if (typeof data !== 'object' || data === null) return data;
  if ('id' in data) return data.id === id ? { ...data, ...fields } : data;
  const entries = Object.entries(data).map(([key, value]) => [key, patchById(value, id, fields)] as const);
  if (entries.every(([key, value]) => value === Reflect.get(data, key))) return data;
  return Array.isArray(data) ? entries.map(([, value]) => value) : Object.fromEntries(entries);
}

function patchCachedTask(queryClient: QueryClient, taskId: string, fields: object): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(TASK_QUERY_FILTER)) {
    const data = patchById(state.data, taskId, fields);
    if (data !== state.data) queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
}

/** Sets a task's status or a step's state optimistically in every cached query, and rolls back on failure. */
export function useTaskTicks() {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { displayName } = useMe().user;
  const queryClient = useQueryClient();
  const sendRequest = useSendRequest();

  const mutate = useOptimisticMutation();

  return useMemo(() => {
    function applyMutation({ task, optimisticFields, request }: TaskMutation, announcement: string): void {
      const previousFields = Object.entries(task).filter(([name]) => name in optimisticFields);
      const rollBack = () => patchCachedTask(queryClient, task.id, Object.fromEntries(previousFields));
      // One notification for all patched queries, so that hidden screens cannot render before the visible one.
      notifyManager.batch(() => {
        void queryClient.cancelQueries(TASK_QUERY_FILTER);
        patchCachedTask(queryClient, task.id, optimisticFields);
        mutate({ targetId: task.id, request, rollBack });
      });
      haptics.tick();
      AccessibilityInfo.announceForAccessibility(announcement);
    }

    function getStatusFields({ status, skipReason = null }: StatusInput): Partial<Task> {
      if (status === 'open') return { status, skipReason: null, doneAt: null, doneByName: null };
      return { status, skipReason, doneAt: new Date().toISOString(), doneByName: displayName };
    }

    return {
      setStatus(task: TickableTask, input: StatusInput): void {
        const request = () => sendRequest(api.tasks.setStatus, { id: task.id, ...input });
        applyMutation(
          { task, request, optimisticFields: getStatusFields(input) },
          t(`ticks.${input.status}`, { title: task.title }),
        );
      },

      setStep(task: Task, step: TaskStep, done: boolean): void {
        const steps = task.steps.map((item) => (item.id === step.id ? { ...item, done } : item));
        const stepsDone = steps.filter((item) => item.done).length;
        const optimisticFields = {
          steps,
          stepsDone,
          ...getStatusFields({ status: stepsDone === steps.length ? 'done' : 'open' }),
        };
        const request = () => sendRequest(api.tasks.setStep, { id: task.id, stepId: step.id, done });
        applyMutation(
          { task, request, optimisticFields },
          t(done ? 'ticks.done' : 'ticks.open', { title: step.title }),
        );
      },
    };
  }, [displayName, haptics, mutate, queryClient, sendRequest, t]);
}
