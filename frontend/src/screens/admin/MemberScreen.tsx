import { api } from '@dagsro/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { DevicesRow } from '../../components/members/DevicesRow';
import { ProfileCard } from '../../components/members/ProfileCard';
import { RelatedMembers } from '../../components/members/RelatedMembers';
import { RowGroup } from '../../components/RowGroup';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { QueryScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';
import { EndMembershipRow } from './EndMembershipRow';
import { getStatusLabels } from './getStatusLabels';

export function MemberScreen({ route }: RouteProps<'Member'>) {
  const { serviceId, userId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const { serviceName, enabledTools } = useMembership(serviceId);
  const query = useApiQuery(api.members.get, { serviceId, userId });

  return (
    <QueryScreen title={t('admin.member')} subtitle={serviceName} query={query} skeleton="cards">
      {(member) => (
        <>
          <ProfileCard
            serviceId={serviceId}
            profile={member}
            avatarSize={88}
            statusLabels={getStatusLabels(member)}
          />
          <RowGroup>
            <ListRow
              icon="pencil-outline"
              tone="lilac"
              title={t('admin.editMembership')}
              subtitle={t(`admin.editMembershipHint.${member.role}`)}
              disabled={offline}
              onPress={() => navigation.navigate('MemberForm', { serviceId, userId })}
            />
            {enabledTools.includes('profiles') && (
              <ListRow
                icon="account-outline"
                tone="amber"
                title={t('profiles.profile')}
                onPress={() => navigation.navigate('Profile', { serviceId, userId })}
              />
            )}
            {member.canManageDevices && <DevicesRow serviceId={serviceId} citizenId={userId} />}
          </RowGroup>
          <RelatedMembers
            profile={member}
            onSelect={(id) => navigation.dispatch(StackActions.push('Member', { serviceId, userId: id }))}
          />
          <RowGroup>
            <EndMembershipRow serviceId={serviceId} member={member} />
          </RowGroup>
        </>
      )}
    </QueryScreen>
  );
}
