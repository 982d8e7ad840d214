import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { CreateButton } from '../../components/CreateButton';
import { useOffline } from '../../hooks/useOffline';

/** The floating button that creates a task or an appointment on `date`. */
export function AddButton({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <CreateButton label={t('common.add')} disabled={offline} onPress={() => setSheetOpen(true)} />
      <ActionSheet
        visible={isSheetOpen}
        title={t('common.add')}
        onClose={() => setSheetOpen(false)}
        actions={[
          {
            label: t('overview.addTask'),
            icon: 'checkbox-marked-outline',
            onPress: () => navigation.navigate('TaskForm', { date }),
          },
          {
            label: t('overview.addAppointment'),
            icon: 'calendar-clock',
            onPress: () => navigation.navigate('AppointmentForm', { date }),
          },
        ]}
      />
    </>
  );
}
