import { api, type MemberDetails } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toasts';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useConfirmDestructive } from '../../hooks/useConfirmDestructive';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';

export function EndMembershipRow({ serviceId, member }: { serviceId: string; member: MemberDetails }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const confirmDestructive = useConfirmDestructive();
  const offline = useOffline();
  const removeMember = useApiMutation(api.members.remove);
  const names = { name: member.displayName, service: useMembership(serviceId).serviceName };

  async function confirmEndMembership(): Promise<void> {
    const isConfirmed = await confirmDestructive({
      title: t('leaving.title', names),
      message: [
        t('leaving.accessEnds', names),
        t(`leaving.consequences.${member.role}`),
        t('leaving.kept'),
      ].join('\n\n'),
      confirmLabel: t('leaving.confirm'),
    });
    if (!isConfirmed || !(await removeMember.mutate({ serviceId, userId: member.id }))) return;
    showToast({ tone: 'success', text: t('leaving.done', names) });
    closeScreen();
  }

  return (
    <ListRow
      danger
      icon="account-remove-outline"
      title={t('leaving.endMembership')}
      disabled={offline || removeMember.isPending}
      onPress={confirmEndMembership}
    />
  );
}
