import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useSelectedServices } from '../../hooks/useServices';

/** One group for each selected service in which the user is staff. */
export function ServiceRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffMemberships = useSelectedServices().selected.filter(({ role }) => role === 'staff');
  return staffMemberships.map(({ serviceId, serviceName, isAdmin }) => (
    <RowGroup key={serviceId} title={serviceName}>
      {isAdmin && (
        <ListRow
          icon="shield-account-outline"
          tone="lilac"
          title={t('settings.administration')}
          onPress={() => navigation.navigate('Admin', { serviceId })}
        />
      )}
      <ListRow
        icon="email-plus-outline"
        tone="pink"
        title={t('settings.invitations')}
        onPress={() => navigation.navigate('Invitations', { serviceId })}
      />
    </RowGroup>
  ));
}
