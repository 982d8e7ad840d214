import { api, dateIn } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useNow } from '../../hooks/useNow';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { ActivityCard } from './ActivityCard';

export function ActivitiesScreen({ route }: RouteProps<'Activities'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { serviceId, serviceName, timeZone, role } = useMembership(route.params.serviceId);
  const query = usePagedQuery(api.activities.list, { serviceId });
  return (
    <ListScreen
      title={t('tool.activities')}
      subtitle={serviceName}
      query={query}
      skeleton="cards"
      // A cached reply can contain activities that have ended since it was fetched.
      items={query.data?.filter(({ endsAt }) => Date.parse(endsAt) > now)}
      renderItem={(activity) => (
        <ActivityCard
          activity={activity}
          onPress={() => navigation.navigate('Activity', { id: activity.id })}
        />
      )}
      empty={{ icon: 'run', title: t('activities.empty'), hint: t('activities.emptyHint') }}
      create={
        role === 'staff' && {
          label: t('activities.add'),
          onPress: () => navigation.navigate('NewActivity', { serviceId, date: dateIn(now, timeZone) }),
        }
      }
    />
  );
}
