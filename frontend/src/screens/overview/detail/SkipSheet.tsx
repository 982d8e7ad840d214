import { api, SKIP_REASONS, type SkipReason } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Sheet } from '../../../components/Sheet';
import { useApiForm } from '../../../hooks/useApiForm';
import { useOffline } from '../../../hooks/useOffline';

interface Props {
  taskId: string;
  visible: boolean;
  onClose: () => void;
}

/** Stays mounted while hidden, so that closing it keeps the draft note. */
export function SkipSheet({ taskId, visible, onClose }: Props) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const form = useApiForm<{ skipReason: SkipReason | null; note: string }>({
    defaults: { skipReason: null, note: '' },
    save: (values, sendRequest) =>
      sendRequest(api.tasks.setStatus, { id: taskId, status: 'skipped', ...values }).then(onClose),
  });
  return (
    <Sheet
      visible={visible}
      title={t('staffTask.skipTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('staffTask.skipTask')} disabled={isOffline} />}
    >
      <ChoiceField
        form={form}
        name="skipReason"
        label={t('staffTask.skipReason')}
        options={SKIP_REASONS.map((value) => ({ value, label: t(`staffTask.skipReasons.${value}`) }))}
      />
      <TextField
        multiline
        form={form}
        name="note"
        label={t('staffTask.note')}
        hint={t('staffTask.noteHint')}
      />
    </Sheet>
  );
}
