import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { InvitationCard } from './InvitationCard';

export function InvitationsScreen({ route }: RouteProps<'Invitations'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serviceName, timeZone, isAdmin } = useMembership(serviceId);
  const query = usePagedQuery(api.invitations.list, { serviceId });

  return (
    <ListScreen
      title={t('invitations.title')}
      subtitle={serviceName}
      query={query}
      items={query.data}
      renderItem={(invitation) => <InvitationCard invitation={invitation} timeZone={timeZone} />}
      header={
        isAdmin && (
          <RowGroup>
            <ListRow
              icon="account-arrow-left-outline"
              tone="sky"
              title={t('joinCodes.accept')}
              subtitle={t('joinCodes.acceptSubtitle')}
              onPress={() => navigation.navigate('AcceptJoinCode', { serviceId })}
            />
          </RowGroup>
        )
      }
      empty={{
        icon: 'email-outline',
        title: t('invitations.empty'),
        hint: t(isAdmin ? 'invitations.emptyHintAdmin' : 'invitations.emptyHintStaff'),
      }}
      create={{
        label: t('invitations.invite'),
        onPress: () => navigation.navigate('InvitationForm', { serviceId }),
      }}
    />
  );
}
