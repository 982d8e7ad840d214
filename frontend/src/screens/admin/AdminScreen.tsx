import { TOOLS } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useMembership } from '../../hooks/useServices';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';

export function AdminScreen({ route }: RouteProps<'Admin'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serviceName, isAdmin, enabledTools, departments } = useMembership(serviceId);

  return (
    <ScrollScreen title={t('settings.administration')} subtitle={serviceName}>
      {isAdmin ? (
        <RowGroup>
          <ListRow
            icon="account-group"
            tone="lilac"
            title={t('admin.members')}
            subtitle={t('admin.membersHint')}
            onPress={() => navigation.navigate('Members', { serviceId })}
          />
          <ListRow
            icon="email-plus-outline"
            tone="pink"
            title={t('settings.invitations')}
            subtitle={t('admin.invitationsHint')}
            onPress={() => navigation.navigate('Invitations', { serviceId })}
          />
          <ListRow
            icon="home-group"
            tone="sky"
            title={t('admin.departments')}
            subtitle={t('admin.departmentCount', { count: departments.length })}
            onPress={() => navigation.navigate('Departments', { serviceId })}
          />
          <ListRow
            icon="view-grid-outline"
            tone="amber"
            title={t('admin.tools')}
            subtitle={t('admin.toolCount', { enabled: enabledTools.length, total: TOOLS.length })}
            onPress={() => navigation.navigate('Tools', { serviceId })}
          />
        </RowGroup>
      ) : (
        <EmptyState icon="information-outline" title={t('refusal.FORBIDDEN')} />
      )}
    </ScrollScreen>
  );
}
