import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { CreateButton } from '../../components/CreateButton';
import { useOffline } from '../../hooks/useOffline';

/** The floating button that creates a task or an appointment on `date`, for `citizenId` if given. */
export function AddPlanButton({ date, citizenId }: { date: string; citizenId?: string }) {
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
            onPress: () => navigation.navigate('TaskForm', { date, citizenId }),
          },
          {
            label: t('overview.addAppointment'),
            icon: 'calendar-clock',
            onPress: () => navigation.navigate('AppointmentForm', { date, ownerUserId: citizenId }),
          },
        ]}
      />
    </>
  );
}
