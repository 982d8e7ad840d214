import { api, type ReplyOf } from '@dagsro/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toasts';
import { showErrorToast, useSendRequest } from '../../../hooks/useApiMutation';

type AssignmentReply = ReplyOf<typeof api.tasks.take>;

/**
 * Takes or assigns tasks, and shows a toast for those that a colleague took or closed first. Each function
 * resolves to false if its request failed.
 */
export function useTaskAssignment() {
  const { t } = useTranslation();
  const sendRequest = useSendRequest();

  return useMemo(() => {
    function describeRefusal({ title, holderName }: AssignmentReply['refused'][number]): string {
      return holderName
        ? t('staffTask.takenFirst', { title, name: holderName })
        : t('staffTask.alreadyClosed', { title });
    }

    async function reportResult(request: Promise<AssignmentReply>): Promise<boolean> {
      try {
        const { refused } = await request;
        if (refused.length > 0) showToast({ tone: 'warning', text: refused.map(describeRefusal).join('\n') });
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    }

    return {
      takeTasks: (ids: string[]) => reportResult(sendRequest(api.tasks.take, { ids })),
      /** A null `assigneeUserId` gives the tasks back to the pool. */
      assignTasks: (ids: string[], assigneeUserId: string | null) =>
        reportResult(sendRequest(api.tasks.assign, { ids, assigneeUserId })),
    };
  }, [sendRequest, t]);
}
