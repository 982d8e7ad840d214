import { LIMITS } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { showToast } from '../../components/Toasts';
import { useApiForm } from '../../hooks/useApiForm';
import { useOffline } from '../../hooks/useOffline';
import { usePlanMutations, type PlanItem } from './usePlanMutations';

export function CancelPlanDialog({ item, onClose }: { item: PlanItem; onClose: () => void }) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const { cancelItem } = usePlanMutations(item);
  const { title } = item;
  const form = useApiForm({
    defaults: { reason: '' },
    async save({ reason }) {
      await cancelItem(reason);
      showToast({ tone: 'success', text: t('ticks.cancelled', { title }) });
      onClose();
    },
  });
  return (
    <Dialog
      visible
      title={t('planActions.cancelTitle', { title })}
      message={t(item.seriesId ? 'planActions.cancelSeriesMessage' : 'planActions.cancelMessage')}
      // A tap outside must not discard a typed reason.
      onClose={form.isDirty ? () => Keyboard.dismiss() : onClose}
    >
      <TextField
        form={form}
        name="reason"
        label={t('planActions.reason')}
        hint={t('planActions.reasonHint')}
        maxLength={LIMITS.titleLength}
      />
      <SubmitButton form={form} label={t('planActions.confirmCancel')} disabled={isOffline} />
      <Button kind="tonal" tone="neutral" label={t('planActions.keep')} onPress={onClose} />
    </Dialog>
  );
}
