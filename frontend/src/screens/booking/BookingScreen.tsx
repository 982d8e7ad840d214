import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { ResourceCard } from './ResourceCard';

export function BookingScreen({ route }: RouteProps<'Booking'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serviceId, serviceName, role } = useMembership(route.params.serviceId);
  const query = usePagedQuery(api.resources.list, { serviceId });
  return (
    <ListScreen
      title={t('tool.booking')}
      subtitle={serviceName}
      header={
        <RowGroup>
          <ListRow
            icon="calendar-check-outline"
            tone="lilac"
            title={t('booking.myBookings')}
            onPress={() => navigation.navigate('MyBookings', { serviceId })}
          />
        </RowGroup>
      }
      query={query}
      skeleton="cards"
      items={query.data}
      renderItem={(resource) => (
        <ResourceCard
          resource={resource}
          onPress={() => navigation.navigate('Slots', { resourceId: resource.id, serviceId })}
        />
      )}
      empty={{ icon: 'washing-machine', title: t('booking.empty'), hint: t('booking.emptyHint') }}
      create={
        role === 'staff' && {
          label: t('booking.addResource'),
          onPress: () => navigation.navigate('NewResource', { serviceId }),
        }
      }
    />
  );
}
