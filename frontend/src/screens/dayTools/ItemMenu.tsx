import type { api } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { useConfirm } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toasts';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useOffline } from '../../hooks/useOffline';

interface Props {
  id: string;
  title: string;
  deleteEndpoint: (typeof api)['meals' | 'activities' | 'shifts' | 'resources']['remove'];
  /** Describes the side effects of the deletion in the confirmation dialog. */
  deleteMessage: string;
  onEdit: () => void;
  onDeleted?: () => void;
}

/** A button that opens Edit and Delete for a meal, an activity, a shift or a resource. */
export function ItemMenu({ id, title, deleteEndpoint, deleteMessage, onEdit, onDeleted }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const offline = useOffline();
  const deletion = useApiMutation(deleteEndpoint);
  const [isOpen, setIsOpen] = useState(false);

  async function deleteItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('dayTools.deleteTitle', { title }),
      message: deleteMessage,
      choices: [{ value: true, label: t('common.delete'), danger: true }],
    });
    if (!isConfirmed || !(await deletion.mutate({ id }))) return;
    showToast({ tone: 'success', text: t('dayTools.deleted', { title }) });
    onDeleted?.();
  }

  const availability = { disabled: offline, hint: offline ? t('offline.noChanges') : undefined };
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('dayTools.actionsFor', { title })}
        disabled={deletion.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        actions={[
          { ...availability, label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit },
          {
            ...availability,
            label: t('common.delete'),
            icon: 'trash-can-outline',
            danger: true,
            onPress: deleteItem,
          },
        ]}
      />
    </>
  );
}
