import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow';

export function DevicesRow({ serviceId, citizenId }: { serviceId: string; citizenId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="tablet-cellphone"
      tone="sky"
      title={t('devices.title')}
      subtitle={t('profiles.devicesHint')}
      onPress={() => navigation.navigate('Devices', { serviceId, citizenId })}
    />
  );
}
