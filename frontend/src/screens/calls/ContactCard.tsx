import { clockTimeIn, type CallContact } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../contexts/session';
import { useCramped } from '../../hooks/useCramped';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { space } from '../../theme/metrics';
import { joinLabelParts } from '../../utils/joinText';

export function ContactCard({ contact, serviceId }: { contact: CallContact; serviceId: string }) {
  const { t } = useTranslation();
  const { callManager } = useSession();
  const { timeZone } = useMembership(serviceId);
  const isOffline = useOffline();
  const isStacked = useCramped();
  const { displayName, shiftEndsAt } = contact;
  const roleText = contact.jobTitle ?? t(`role.${contact.role}`);
  const shiftText = shiftEndsAt && t('calls.onShiftUntil', { time: clockTimeIn(shiftEndsAt, timeZone) });
  const details = (
    <View style={[styles.details, !isStacked && styles.fill]}>
      <Text variant="subheading">{displayName}</Text>
      <Text variant="small" color="secondary">
        {roleText}
      </Text>
      {shiftText ? <Chip tone="success" icon="account-clock" label={shiftText} /> : null}
    </View>
  );

  return (
    <Card padded={false}>
      <Touchable
        label={joinLabelParts([t('calls.call', { name: displayName }), roleText, shiftText])}
        disabled={isOffline}
        onPress={() => callManager.startCall(serviceId, contact)}
        style={styles.button}
      >
        <View style={styles.row}>
          <Avatar person={contact} size={64} />
          {!isStacked && details}
          <IconTile icon="video" tone="success" />
        </View>
        {isStacked && details}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { gap: space.sm, padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
  details: { gap: 2 },
  fill: { flex: 1 },
});
