import type { Scope, TaskStatus } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { showToast } from '../../components/Toasts';
import { showErrorToast } from '../../hooks/useApiMutation';
import { useOffline } from '../../hooks/useOffline';
import { CancelPlanDialog } from './CancelPlanDialog';
import { DeletePlanDialog } from './DeletePlanDialog';
import { usePlanMutations, type PlanItem } from './usePlanMutations';

interface Props {
  item: PlanItem;
  /** Listed above the planning actions. */
  extraActions?: readonly SheetAction[];
  /** Called when the sheet and any dialog that it opened are closed. */
  onClose: () => void;
  onDeleted?: () => void;
}

function getItemStatus(item: PlanItem): TaskStatus {
  if ('status' in item) return item.status;
  return item.cancelled ? 'cancelled' : 'open';
}

/** The staff actions for one appointment or task. It is visible while mounted. */
export function PlanActionsSheet({ item, extraActions = [], onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useOffline();
  const { restoreItem, deleteItem } = usePlanMutations(item);
  const [openDialog, setOpenDialog] = useState<'cancel' | 'delete' | null>(null);
  const { id, title } = item;
  const status = getItemStatus(item);

  function closeAndRestore(): void {
    onClose();
    restoreItem()
      .then(() => showToast({ tone: 'success', text: t('planActions.restored', { title }) }))
      .catch(showErrorToast);
  }

  function closeAndDelete(scope: Scope): void {
    onClose();
    deleteItem(scope)
      .then(() => {
        showToast({ tone: 'success', text: t('planActions.deleted', { title }) });
        onDeleted?.();
      })
      .catch(showErrorToast);
  }

  if (openDialog === 'cancel') return <CancelPlanDialog item={item} onClose={onClose} />;
  if (openDialog === 'delete') {
    return (
      <DeletePlanDialog
        item={item}
        onDelete={closeAndDelete}
        onCancelInstead={status === 'open' ? () => setOpenDialog('cancel') : undefined}
        onClose={onClose}
      />
    );
  }

  const editAction: SheetAction = {
    label: t('common.edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('status' in item ? 'TaskForm' : 'AppointmentForm', { id }),
  };
  const cancelAction: SheetAction = {
    label: t('planActions.cancel'),
    icon: 'calendar-remove-outline',
    keepOpen: true,
    onPress: () => setOpenDialog('cancel'),
  };
  const restoreAction: SheetAction = {
    label: t('planActions.restore'),
    icon: 'backup-restore',
    onPress: closeAndRestore,
  };
  const deleteAction: SheetAction = {
    label: t('common.delete'),
    icon: 'trash-can-outline',
    danger: true,
    keepOpen: true,
    onPress: () => setOpenDialog('delete'),
  };

  // A closed occurrence is not editable itself, but it gives access to the following ones.
  const isEditable = status === 'open' || item.seriesId !== null;
  const planActions = [
    ...(isEditable ? [editAction] : []),
    ...(status === 'open' ? [cancelAction] : []),
    ...(status === 'cancelled' ? [restoreAction] : []),
    deleteAction,
  ].map((action) => ({ ...action, disabled: isOffline }));

  return <ActionSheet visible title={title} actions={[...extraActions, ...planActions]} onClose={onClose} />;
}
