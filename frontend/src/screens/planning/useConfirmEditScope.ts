import type { Scope } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ConfirmProvider';
import type { PlanForm, PlanValues } from './planValues';
import { isSameRepeat, toRepeatInput } from './repeatValues';

/** An undefined `repeat` keeps the series' rule. */
interface ScopeInput {
  scope: Scope;
  repeat: ReturnType<typeof toRepeatInput> | undefined;
}

/**
 * Returns a function that resolves to an update's `scope` and `repeat`, or to null if the dialog is dismissed.
 * With `isClosed`, the occurrence itself is not editable and only the following ones can change.
 */
export function useConfirmEditScope(form: PlanForm, isClosed = false): () => Promise<ScopeInput | null> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async () => {
    const values = form.getValues();
    const savedValues = form.formState.defaultValues as PlanValues;
    const repeat = toRepeatInput(values);
    const isSeries = savedValues.repeat.freq !== null;
    if (!isSeries) return { scope: 'this', repeat };

    const isRuleEdited = !isSameRepeat(values.repeat, savedValues.repeat);
    const scopes: Scope[] = isRuleEdited || isClosed ? ['following'] : ['this', 'following'];
    const scope = await confirm({
      title: t('planning.scopeTitle'),
      message: t('planning.scopeMessage'),
      choices: scopes.map((value) => ({ value, label: t(`planning.scope.${value}`) })),
      dismissLabel: t('common.keepEditing'),
    });
    if (scope === null) return null;
    return { scope, repeat: isRuleEdited || values.date !== savedValues.date ? repeat : undefined };
  };
}
