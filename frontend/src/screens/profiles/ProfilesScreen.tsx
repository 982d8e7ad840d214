import { api, ROLES } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MemberFilterBar, type MemberFilterValue } from '../../components/members/MemberFilterBar';
import { MemberRow } from '../../components/members/MemberRow';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';

export function ProfilesScreen({ route }: RouteProps<'Profiles'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, serviceName } = useMembership(serviceId);
  const [filter, setFilter] = useState<MemberFilterValue>({ search: '' });
  const query = usePagedQuery(api.profiles.list, { serviceId, ...filter }, { keepPrevious: true });

  return (
    <ListScreen
      title={t('tool.profiles')}
      subtitle={serviceName}
      query={query}
      items={query.data}
      header={
        <MemberFilterBar
          roles={role === 'relative' ? ['citizen', 'staff'] : ROLES}
          value={filter}
          onChange={setFilter}
        />
      }
      empty={{
        icon: 'account-search-outline',
        title: t('common.nobodyFound'),
        hint: t('profiles.emptyHint'),
      }}
      renderItem={(member) => (
        <Card padded={false}>
          <MemberRow
            member={member}
            avatarSize={64}
            onPress={() => navigation.navigate('Profile', { serviceId, userId: member.id })}
          />
        </Card>
      )}
    />
  );
}
