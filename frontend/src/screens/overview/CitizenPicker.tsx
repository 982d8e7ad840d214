import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { PeopleSheet } from '../../components/form/PeopleSheet';
import { IconButton } from '../../components/IconButton';
import { useDayServices } from '../../hooks/useServices';

/** A header button that opens a citizen's day on `date`. With several services, it asks for the service first. */
export function CitizenPicker({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useDayServices('staff');
  const [isServiceSheetOpen, setServiceSheetOpen] = useState(false);
  const [serviceId, setServiceId] = useState<string>();

  function openPicker(): void {
    if (services.length === 1) setServiceId(services[0]?.serviceId);
    else setServiceSheetOpen(true);
  }

  return (
    <>
      <IconButton
        icon="account-group-outline"
        tone="pink"
        label={t('overview.citizens')}
        onPress={openPicker}
      />
      <ActionSheet
        visible={isServiceSheetOpen}
        title={t('overview.openCitizenDay')}
        onClose={() => setServiceSheetOpen(false)}
        actions={services.map((service) => ({
          label: service.serviceName,
          icon: 'home-heart',
          onPress: () => setServiceId(service.serviceId),
        }))}
      />
      {serviceId && (
        <PeopleSheet
          serviceId={serviceId}
          roles={['citizen']}
          title={t('overview.openCitizenDay')}
          selectedIds={[]}
          onClose={() => setServiceId(undefined)}
          onSelect={(userId) => userId && navigation.navigate('CitizenDay', { userId, date })}
        />
      )}
    </>
  );
}
