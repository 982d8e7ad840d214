import { api, GROUP_TOOLS, type GroupKind } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { useAppSelector } from '../../store';
import { GroupCard } from './GroupCard';

function GroupList({ serviceId, kind }: { serviceId: string; kind: GroupKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, serviceName } = useMembership(serviceId);
  const query = usePagedQuery(api.groups.list, { serviceId, kind });
  const isStaff = role === 'staff';
  // Its group may no longer be in the list, so it gets a notice instead of a mark on the group's card.
  const failedMessage = useAppSelector(({ outbox }) =>
    outbox.messages.find((message) => message.serviceId === serviceId && message.status === 'failed'),
  );

  return (
    <ListScreen
      title={t(`tool.${GROUP_TOOLS[kind]}`)}
      subtitle={serviceName}
      offlineHint={t('chat.offlineHint')}
      query={query}
      items={query.data}
      header={
        failedMessage && (
          <Notice
            tone="error"
            text={t('chat.failedNotice')}
            onPress={() => navigation.navigate('Chat', { groupId: failedMessage.groupId })}
          />
        )
      }
      renderItem={(group) => (
        <GroupCard
          group={group}
          onPress={() =>
            navigation.navigate('Chat', { groupId: group.id, summary: { serviceId, name: group.name } })
          }
        />
      )}
      empty={{
        icon: kind === 'community' ? 'forum-outline' : 'account-heart-outline',
        title: t(`groups.${kind}.emptyTitle`),
        hint: isStaff ? t(`groups.${kind}.emptyStaffHint`) : t('groups.emptyHint'),
      }}
      create={
        isStaff &&
        kind === 'community' && {
          label: t('groups.new'),
          onPress: () => navigation.navigate('NewGroup', { serviceId }),
        }
      }
    />
  );
}

export function GroupsScreen({ route }: RouteProps<'Groups'>) {
  return <GroupList serviceId={route.params.serviceId} kind="community" />;
}

export function RelativesGroupsScreen({ route }: RouteProps<'RelativesGroups'>) {
  return <GroupList serviceId={route.params.serviceId} kind="relatives" />;
}
