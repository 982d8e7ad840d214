import type { TaskDetail } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { PlanActionsSheet } from '../../planning/PlanActionsSheet';

/** Opens edit, cancel and delete. It renders nothing while `task` is loading or deleted. */
export function TaskMenuButton({ task, onDeleted }: { task?: TaskDetail; onDeleted?: () => void }) {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!task || task.deletedAt) return null;
  return (
    <>
      <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setSheetOpen(true)} />
      {isSheetOpen && (
        <PlanActionsSheet item={task} onClose={() => setSheetOpen(false)} onDeleted={onDeleted} />
      )}
    </>
  );
}
