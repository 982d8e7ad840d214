import { api, dateIn, type Invitation } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Aside } from '../../components/Aside';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { MenuButton } from '../../components/MenuButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirmDestructive } from '../../hooks/useConfirmDestructive';
import { useOffline } from '../../hooks/useOffline';
import { space } from '../../theme/metrics';
import { dateText } from '../../utils/dateText';

const STATUS_CHIPS = {
  pending: { tone: 'sky', icon: 'clock-outline' },
  accepted: { tone: 'success', icon: 'check' },
  expired: { tone: 'warning', icon: 'clock-alert-outline' },
  revoked: { tone: 'neutral', icon: 'cancel' },
} as const;

function InvitationMenu({ invitation: { id, email } }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const confirmDestructive = useConfirmDestructive();
  const disabled = useOffline();
  const resend = useApiMutation(api.invitations.resend);
  const revoke = useApiMutation(api.invitations.revoke);

  async function resendInvitation(): Promise<void> {
    if (await resend.mutate({ id })) showToast({ tone: 'success', text: t('invitations.resent', { email }) });
  }

  async function revokeInvitation(): Promise<void> {
    const isConfirmed = await confirmDestructive({
      title: t('invitations.revokeTitle'),
      message: t('invitations.revokeMessage', { email }),
      confirmLabel: t('invitations.revoke'),
    });
    if (isConfirmed) await revoke.mutate({ id });
  }

  return (
    <MenuButton
      label={t('invitations.actions', { email })}

      title={email}
      actions={[
        { label: t('invitations.resend'), icon: 'email-sync-outline', disabled, onPress: resendInvitation },
        {
          label: t('invitations.revoke'),
          icon: 'cancel',
          danger: true,
          disabled,
          onPress: revokeInvitation,
        },
      ]}
    />
  );
}

export function InvitationCard({ invitation, timeZone }: { invitation: Invitation; timeZone: string }) {
  const { t, i18n } = useTranslation();
  const { email, role, citizenName, status, expiresAt } = invitation;
  const date = dateText(dateIn(expiresAt, timeZone), 'dayMonth', i18n.language);
  return (
    <Card>
      <Text weight="semibold">{email}</Text>
      <View style={styles.row}>
        <View style={styles.details}>
          <Aside>
            {citizenName ? t('invitations.relativeOf', { name: citizenName }) : t(`role.${role}`)}
          </Aside>
          <Chip {...STATUS_CHIPS[status]} label={t(`invitations.status.${status}`, { date })} />
        </View>
        {(status === 'pending' || status === 'expired') && <InvitationMenu invitation={invitation} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  details: { flex: 1, gap: space.sm },
});
