import type { Task } from '@dagsro/contract';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { useOffline } from '../../../hooks/useOffline';
import { useTaskTicks } from '../../../hooks/useTaskTicks';

export function useTaskActions(task: Task) {
  const { setStatus, setStep } = useTaskTicks();
  const isOffline = useOffline();
  const today = useLocalToday(task.serviceId);
  const [currentStep, nextStep] = task.steps.filter(({ done }) => !done);
  const lastDoneStep = task.steps.filter(({ done }) => done).pop();
  const completeTask = () => setStatus(task, { status: 'done' });

  return {
    currentStep,
    nextStep,
    /** A future task is read-only, since a stray tick would remove it from that day's Now and Next. */
    canTick: !isOffline && task.date <= today,
    completeTask,
    completeCurrentStep: () => (currentStep ? setStep(task, currentStep, true) : completeTask()),
    undoLastTick(): void {
      const wasTickedAsWhole = task.status === 'done' && currentStep !== undefined;
      if (lastDoneStep && !wasTickedAsWhole) setStep(task, lastDoneStep, false);
      else setStatus(task, { status: 'open' });
    },
  };
}
