import { useConfirm } from '../components/ConfirmProvider';
import type { Question } from '../components/overlay/confirmContext';

type DestructiveQuestion = Omit<Question<true>, 'choices'> & { confirmLabel: string };

/** Returns a function that asks before something is deleted or discarded, and resolves to true if confirmed. */
export function useConfirmDestructive(): (question: DestructiveQuestion) => Promise<boolean> {
  const confirm = useConfirm();
  return async ({ confirmLabel, ...question }) => {
    const answer = await confirm({
      ...question,
      choices: [{ value: true, label: confirmLabel, danger: true }],
    });
    return answer === true;
  };
}
