import { LIMITS } from '@dagsro/contract';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import type { ApiForm } from '../../hooks/useApiForm';
import { space } from '../../theme/metrics';
import { createId } from '../../utils/createId';
import { AddFieldButton } from './AddFieldButton';
import { StepInput } from './StepInput';
import type { StepValues, TaskValues } from './taskValues';

/** `steps` is one form value. With useFieldArray, a version conflict would merge two lists by index. */
export function StepsField({ form }: { form: ApiForm<TaskValues> }) {
  const { t } = useTranslation();
  const { value: steps, onChange } = useController({ control: form.control, name: 'steps' }).field;
  const { errors } = useFormState({ control: form.control });
  const [addedStepId, setAddedStepId] = useState<string>();

  function addStep(): void {
    const id = createId();
    setAddedStepId(id);
    onChange([...steps, { id, title: '', picture: 'task' }]);
  }

  function updateStep(index: number, changes: Partial<StepValues>): void {
    form.clearErrors(`steps.${index}`);
    // A suggested picture arrives from an effect, where `steps` may already be stale.
    const currentSteps = form.getValues('steps');
    onChange(currentSteps.map((step, stepIndex) => (stepIndex === index ? { ...step, ...changes } : step)));
  }

  function moveStep(step: StepValues, toIndex: number): void {
    const otherSteps = steps.filter(({ id }) => id !== step.id);
    form.clearErrors('steps');
    onChange([...otherSteps.slice(0, toIndex), step, ...otherSteps.slice(toIndex)]);
  }

  function removeStep(step: StepValues): void {
    form.clearErrors('steps');
    onChange(steps.filter(({ id }) => id !== step.id));
  }

  return (
    <>
      {steps.length > 0 && (
        <FieldFrame label={t('stepsField.label')}>
          <View style={styles.list}>
            {steps.map((step, index) => (
              <StepInput
                key={step.id}
                step={step}
                index={index}
                isLast={index === steps.length - 1}
                errors={errors.steps?.[index]}
                autoFocus={step.id === addedStepId}
                onChange={(changes) => updateStep(index, changes)}
                onMove={(toIndex) => moveStep(step, toIndex)}
                onRemove={() => removeStep(step)}
              />
            ))}
          </View>
        </FieldFrame>
      )}
      {steps.length < LIMITS.steps && <AddFieldButton label={t('stepsField.add')} onPress={addStep} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
