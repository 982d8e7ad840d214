import type { Endpoint, field } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../hooks/useApiMutation';
import { useConfirmDestructive } from '../hooks/useConfirmDestructive';
import { useOffline } from '../hooks/useOffline';
import type { Ink } from '../theme/colors';
import { MenuButton } from './MenuButton';
import { showToast } from './Toasts';

interface Props {
  id: string;
  title: string;
  deleteEndpoint: Omit<Endpoint, 'input'> & { input: typeof field.byId };
  /** Describes the side effects of the deletion in the confirmation dialog. */
  deleteMessage: string;
  onEdit: () => void;
  onDeleted?: () => void;
  color?: Ink;
}

/** A button that opens Edit and Delete for the row `id`. */
export function EditDeleteMenu({
  id,
  title,
  deleteEndpoint,
  deleteMessage,
  onEdit,
  onDeleted,
  color,
}: Props) {
  const { t } = useTranslation();
  const confirmDestructive = useConfirmDestructive();
  const isOffline = useOffline();
  const deletion = useApiMutation(deleteEndpoint);

  async function deleteRow(): Promise<void> {
    const isConfirmed = await confirmDestructive({
      title: t('controls.deleteTitle', { title }),
      message: deleteMessage,
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed || !(await deletion.mutate({ id }))) return;
    showToast({ tone: 'success', text: t('controls.deleted', { title }) });
    onDeleted?.();
  }

  const availability = { disabled: isOffline, hint: isOffline ? t('offline.noChanges') : undefined };
  return (
    <MenuButton
      color={color}
      label={t('controls.actionsFor', { title })}
      disabled={deletion.isPending}
      title={title}
      actions={[
        { ...availability, label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit },
        {
          ...availability,
          label: t('common.delete'),
          icon: 'trash-can-outline',
          danger: true,
          onPress: deleteRow,
        },
      ]}
    />
  );
}
