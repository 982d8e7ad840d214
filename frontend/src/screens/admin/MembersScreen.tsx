import { api, ROLES } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Card } from '../../components/Card';
import { MemberFilterBar, type MemberFilterValue } from '../../components/members/MemberFilterBar';
import { MemberRow } from '../../components/members/MemberRow';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { getStatusLabels } from './getStatusLabels';

export function MembersScreen({ route }: RouteProps<'Members'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serviceName } = useMembership(serviceId);
  const [filter, setFilter] = useState<MemberFilterValue>({ search: '' });
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const query = usePagedQuery(api.members.list, { serviceId, ...filter }, { keepPrevious: true });

  return (
    <>
      <ListScreen
        title={t('admin.members')}
        subtitle={serviceName}
        query={query}
        items={query.data}
        header={<MemberFilterBar roles={ROLES} value={filter} onChange={setFilter} />}
        empty={{
          icon: 'account-search-outline',
          title: t('common.nobodyFound'),
          hint: t('profiles.emptyHint'),
        }}
        create={{ label: t('admin.addMember'), onPress: () => setIsAddSheetOpen(true) }}
        renderItem={(member) => (
          <Card padded={false}>
            <MemberRow
              member={member}
              details={getStatusLabels(member)}
              onPress={() => navigation.navigate('Member', { serviceId, userId: member.id })}
            />
          </Card>
        )}
      />
      <ActionSheet
        visible={isAddSheetOpen}
        title={t('admin.addMember')}
        onClose={() => setIsAddSheetOpen(false)}
        actions={[
          {
            label: t('admin.inviteByEmail'),
            hint: t('admin.membersHint'),
            icon: 'email-plus-outline',
            onPress: () => navigation.navigate('InvitationForm', { serviceId }),
          },
          {
            label: t('admin.citizenWithoutEmail'),
            hint: t('profiles.devicesHint'),
            icon: 'account-plus-outline',
            onPress: () => navigation.navigate('CitizenForm', { serviceId }),
          },
        ]}
      />
    </>
  );
}
