import { api, SKIP_REASONS, type SkipReason, type TaskDetail } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ChoiceField, TextField } from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Sheet } from '../../../components/Sheet';
import { useApiForm } from '../../../hooks/useApiForm';
import { useOffline } from '../../../hooks/useOffline';

interface Props {
  task: Pick<TaskDetail, 'id' | 'title'>;
  visible: boolean;
  onClose: () => void;
}

/** Stays mounted while hidden, so that closing it keeps the draft note. */
export function SkipSheet({ task, visible, onClose }: Props) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const form = useApiForm<{ skipReason: SkipReason | null; note: string }>({
    defaults: { skipReason: null, note: '' },
    async save(values, sendRequest) {
      await sendRequest(api.tasks.setStatus, { id: task.id, status: 'skipped', ...values });
      AccessibilityInfo.announceForAccessibility(t('ticks.skipped', { title: task.title }));
      form.reset();
      onClose();
    },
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
