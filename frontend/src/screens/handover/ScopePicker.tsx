import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { PickerBox } from '../../components/form/PickerBox';
import { Notice } from '../../components/Notice';
import { useDayServices } from '../../hooks/useServices';
import type { HandoverScope } from './routes';
import { getScopeName, includesNote } from './scopes';
import { useUnreadNotes } from './useUnreadNotes';

interface Props {
  scope: HandoverScope;
  onChange: (scope: HandoverScope) => void;
}

/** Chooses the service and department. It renders nothing if there is only one option. */
export function ScopePicker({ scope, onChange }: Props) {
  const { t } = useTranslation();
  const services = useDayServices('staff');
  const unreadNotes = useUnreadNotes();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const openSheet = () => setSheetOpen(true);

  const options = services.flatMap((service) =>
    [null, ...service.departments.map(({ id }) => id)].map((departmentId): SheetAction => {
      const option = { serviceId: service.serviceId, departmentId };
      const count = unreadNotes.filter((note) => includesNote(option, note)).length;
      return {
        label: getScopeName(service, departmentId, t),
        hint: count > 0 ? t('handover.unreadCount', { count }) : undefined,
        icon: departmentId ? 'door' : 'home-heart',
        selected: option.serviceId === scope.serviceId && departmentId === scope.departmentId,
        onPress: () => onChange(option),
      };
    }),
  );
  if (options.length === 1) return null;

  const unlistedCount = unreadNotes.filter((note) => !includesNote(scope, note)).length;
  return (
    <>
      <PickerBox
        hideLabel
        label={t('handover.scope')}
        text={options.find(({ selected }) => selected)?.label ?? t('common.choose')}
        onPress={openSheet}
      />
      {unlistedCount > 0 && (
        <Notice
          tone="warning"
          icon="note-text-outline"
          text={t('handover.unreadElsewhere', { count: unlistedCount })}
          onPress={openSheet}
        />
      )}
      <ActionSheet
        visible={isSheetOpen}
        title={t('handover.scope')}
        actions={options}
        onClose={() => setSheetOpen(false)}
      />
    </>
  );
}
