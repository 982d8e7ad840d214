import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/metrics';
import { joinSentences } from '../../../utils/joinText';
import { useTaskActions } from '../hooks/useTaskActions';
import type { TaskEntry } from '../model/dayEntries';
import { formatEntryTime } from '../model/entryText';
import { getEntrySpeech } from '../model/speechText';
import { EntryFocus } from './EntryFocus';
import { FocusCard } from './FocusCard';
import { DONE_BADGE, EntryPicture, MarkedPicture } from './MarkedPicture';
import { NextRow } from './NextRow';
import { StepProgress } from './StepProgress';

/** Lists all steps, so that a routine can be followed while it cannot be ticked. */
function ReadOnlyTask({ entry }: { entry: TaskEntry }) {
  const { t } = useTranslation();
  return (
    <>
      <EntryFocus entry={entry} />
      <RowGroup title={t('dayTasks.steps')}>
        {entry.task.steps.map(({ id, title, picture, done }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={done && t('common.done')}
            leading={<MarkedPicture picture={picture} badge={done ? DONE_BADGE : undefined} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface Props {
  entry: TaskEntry;
  /** Called on each tick and each undo. */
  onTick?: () => void;
  /** Called when the user leaves the completed task. */
  onContinue: () => void;
  /** Rendered instead of the next step when there is none. */
  footer?: ReactNode;
}

/** A task with a large picture, one step at a time. */
export function TaskFocus({ entry, onTick, onContinue, footer }: Props) {
  const { t } = useTranslation();
  const { task } = entry;
  const actions = useTaskActions(task);
  const isDone = task.status === 'done';
  const step = isDone ? undefined : actions.currentStep;
  const nextStep = isDone ? undefined : actions.nextStep;

  if (!actions.canTick || task.status === 'skipped' || task.status === 'cancelled') {
    return (
      <>
        <ReadOnlyTask entry={entry} />
        {footer}
      </>
    );
  }

  function handleDone(): void {
    actions.completeCurrentStep();
    onTick?.();
  }

  function handleUndo(): void {
    actions.undoLastTick();
    onTick?.();
  }

  return (
    <>
      {task.steps.length > 0 && <StepProgress task={task} currentStep={step} />}
      <FocusCard
        renderPicture={(size) =>
          step ? (
            <MarkedPicture picture={step.picture} size={size} />
          ) : (
            <EntryPicture entry={entry} size={size} />
          )
        }
        title={isDone ? t('dayTasks.wellDone') : (step ?? task).title}
        speech={joinSentences([
          step?.title ?? getEntrySpeech(entry),
          isDone ? t('dayTasks.wellDone') : task.instructions,
          nextStep && `${t('myDay.then')}: ${nextStep.title}`,
        ])}
      >
        {task.steps.length === 0 && (
          <Text color="secondary" center>
            {isDone ? t('ticks.done', { title: task.title }) : formatEntryTime(entry)}
          </Text>
        )}
      </FocusCard>
      <View style={styles.buttons}>
        <IconButton
          icon="undo"
          tone="sky"
          size={76}
          label={t('dayTasks.undo')}
          disabled={!isDone && task.stepsDone === 0}
          onPress={handleUndo}
        />
        <Button
          size="large"
          tone={isDone ? 'success' : undefined}
          icon={isDone ? 'arrow-right-bold' : 'check-bold'}
          label={t(isDone ? 'dayTasks.continue' : 'common.done')}
          onPress={isDone ? onContinue : handleDone}
          style={styles.fill}
        />
      </View>
      {task.instructions && !isDone ? (
        <Card>
          <Text>{task.instructions}</Text>
        </Card>
      ) : null}
      {nextStep ? (
        <Card padded={false} style={styles.nextCard}>
          <NextRow
            overline={t('myDay.then')}
            picture={<MarkedPicture picture={nextStep.picture} />}
            title={nextStep.title}
          />
        </Card>
      ) : (
        footer
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  nextCard: { padding: space.md },
});
