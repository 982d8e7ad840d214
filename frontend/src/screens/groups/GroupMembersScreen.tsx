import { api, type GroupDetail } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useConfirmDestructive } from '../../hooks/useConfirmDestructive';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';

/** This screen and the chat below it. */
const GROUP_SCREEN_COUNT = 2;

function StaffActions({ group }: { group: GroupDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen(GROUP_SCREEN_COUNT);
  const confirmDestructive = useConfirmDestructive();
  const isOffline = useOffline();
  const removal = useApiMutation(api.groups.remove);

  async function deleteGroup(): Promise<void> {
    const isConfirmed = await confirmDestructive({
      title: t('controls.deleteTitle', { title: group.name }),
      message: t('groups.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && (await removal.mutate({ id: group.id }))) closeScreen();
  }

  return (
    <RowGroup>
      <ListRow
        icon="account-multiple-plus-outline"
        title={t('groups.edit')}
        subtitle={t('groups.editHint')}
        disabled={isOffline}
        onPress={() => navigation.navigate('EditGroup', { groupId: group.id })}
      />
      <ListRow
        danger
        icon="trash-can-outline"
        title={t('groups.delete')}
        disabled={isOffline || removal.isPending}
        onPress={deleteGroup}
      />
    </RowGroup>
  );
}

export function GroupMembersScreen({ route }: RouteProps<'GroupMembers'>) {
  const { t } = useTranslation();
  const { role } = useMembership(route.params.serviceId);
  const query = useApiQuery(api.groups.get, { id: route.params.groupId });
  const group = query.data;
  return (
    <ListScreen
      title={t('groups.members')}
      subtitle={group?.name}
      query={query}
      items={group?.members}
      header={
        group && (
          <>
            {role === 'staff' && group.kind === 'community' && <StaffActions group={group} />}
            <Notice tone="sky" icon="lock-outline" text={t(`groups.${group.kind}.readers`)} />
          </>
        )
      }
      renderItem={(member) => (
        <Card padded={false}>
          <ListRow
            leading={<Avatar person={member} />}
            title={member.displayName}
            subtitle={t(`role.${member.role}`)}
          />
        </Card>
      )}
      empty={{ icon: 'account-multiple-outline', title: t('groups.noMembers') }}
    />
  );
}
