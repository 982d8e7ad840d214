import type { Scope } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { PlanItem } from './usePlanMutations';

interface Props {
  item: PlanItem;
  onDelete: (scope: Scope) => void;
  /** Omit it for an item that cannot be cancelled. */
  onCancelInstead?: () => void;
  onClose: () => void;
}

export function DeletePlanDialog({ item, onDelete, onCancelInstead, onClose }: Props) {
  const { t } = useTranslation();
  const scopes: Scope[] = item.seriesId ? ['this', 'following'] : ['this'];
  return (
    <Dialog
      visible
      title={t('controls.deleteTitle', { title: item.title })}
      message={t(onCancelInstead ? 'planActions.deleteOrCancelMessage' : 'planActions.deleteMessage')}
      onClose={onClose}
    >
      {onCancelInstead && <Button label={t('planActions.cancelInstead')} onPress={onCancelInstead} />}
      {scopes.map((scope) => (
        <Button
          key={scope}
          kind="tonal"
          tone="error"
          label={item.seriesId ? t(`planActions.deleteScope.${scope}`) : t('common.delete')}
          onPress={() => onDelete(scope)}
        />
      ))}
      <Button kind="tonal" tone="neutral" label={t('planActions.keep')} onPress={onClose} />
    </Dialog>
  );
}
