import type { TaskDetail } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { TickBox } from '../../../components/TickBox';
import { useOffline } from '../../../hooks/useOffline';
import { useTaskTicks } from '../../../hooks/useTaskTicks';

export function TaskSteps({ task }: { task: TaskDetail }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const { setStep } = useTaskTicks();
  const isTickable = !task.deletedAt && (task.status === 'open' || task.status === 'done');
  return (
    <RowGroup title={t('staffTask.steps')}>
      {task.steps.map((step, index) => (
        <ListRow
          key={step.id}
          title={`${index + 1}. ${step.title}`}
          trailing={
            <TickBox
              label={step.title}
              checked={step.done}
              disabled={isOffline || !isTickable}
              onChange={(isDone) => setStep(task, step, isDone)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
