import type { TaskDetail } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldRow } from '../../../components/form/FieldRow';
import { useOffline } from '../../../hooks/useOffline';
import { useTaskTicks } from '../../../hooks/useTaskTicks';
import { SkipSheet } from './SkipSheet';

export function OutcomeButtons({ task }: { task: TaskDetail }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const { setStatus } = useTaskTicks();
  const [isSkipping, setSkipping] = useState(false);
  return (
    <>
      {task.status === 'open' ? (
        <FieldRow>
          <Button
            kind="outline"
            label={t('staffTask.skip')}
            disabled={isOffline}
            onPress={() => setSkipping(true)}
          />
          <Button
            icon="check-bold"
            label={t('staffTask.markDone')}
            disabled={isOffline}
            onPress={() => setStatus(task, { status: 'done' })}
          />
        </FieldRow>
      ) : (
        <Button
          kind="tonal"
          icon="undo-variant"
          label={t('staffTask.undo')}
          disabled={isOffline}
          onPress={() => setStatus(task, { status: 'open' })}
        />
      )}
      <SkipSheet task={task} visible={isSkipping} onClose={() => setSkipping(false)} />
    </>
  );
}
