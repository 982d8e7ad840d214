import type { Task, TaskStep } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '../../../components/SectionHeading';
import { makeStyles } from '../../../theme/makeStyles';
import { radius, space } from '../../../theme/metrics';

/** The task's title above one segment per step. `currentStep` is undefined once the task is done. */
export function StepProgress({ task, currentStep }: { task: Task; currentStep: TaskStep | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const total = task.steps.length;
  const progress = currentStep
    ? t('dayTasks.step', { number: task.steps.indexOf(currentStep) + 1, total })
    : t('common.done');
  return (
    <View style={styles.box}>
      <SectionHeading title={task.title} trailing={progress} />
      <View aria-hidden style={styles.segments}>
        {task.steps.map((step) => (
          <View
            key={step.id}
            style={[
              styles.segment,
              (step.done || !currentStep) && styles.done,
              step === currentStep && styles.current,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { gap: space.xs },
  segments: { height: space.lg, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  segment: { flex: 1, height: space.sm, borderRadius: radius.pill, backgroundColor: colors.track },
  done: { backgroundColor: colors.tones.success.ink },
  current: { height: 14, backgroundColor: colors.primary },
}));
