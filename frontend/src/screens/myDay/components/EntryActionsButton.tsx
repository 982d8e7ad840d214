import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useCanPlanIn } from '../../../hooks/useServices';
import { PlanActionsSheet } from '../../planning/PlanActionsSheet';
import type { DayEntry } from '../model/dayEntries';
import { getEntryLabel } from '../model/entryText';

/** Opens the planning actions of an appointment or a task. Rendered only for staff of the entry's service. */
export function EntryActionsButton({ entry, onDeleted }: { entry: DayEntry; onDeleted?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const isStaff = useCanPlanIn(entry.serviceId);
  if (!isStaff || (entry.type !== 'appointment' && entry.type !== 'task')) return null;

  const detailsAction: SheetAction = {
    label: t('myDay.taskDetails'),
    icon: 'history',
    onPress: () => navigation.navigate('TaskDetail', { id: entry.id }),
  };
  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="secondary"
        label={t('myDay.itemActions', { title: getEntryLabel(entry) })}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <PlanActionsSheet
          item={entry.task ?? entry}
          extraActions={entry.task ? [detailsAction] : []}
          onClose={() => setSheetOpen(false)}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
}
