import type { GroupSummary } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Initials } from '../../components/Initials';
import { Text } from '../../components/Text';
import { useMe } from '../../contexts/me';
import { useTimestampFormatter } from '../../hooks/useTimestampFormatter';
import { space } from '../../theme/metrics';
import { joinDetails, joinLabelParts } from '../../utils/joinText';
import { getFirstName } from '../../utils/names';

export function GroupCard({ group, onPress }: { group: GroupSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { name, unreadCount, lastMessage } = group;
  const formatTimestamp = useTimestampFormatter(group.serviceId);

  function formatPreview(): string {
    if (!lastMessage) return t('chat.emptyTitle');
    const sender = lastMessage.senderId === user.id ? t('chat.you') : getFirstName(lastMessage.senderName);
    return `${sender}: ${lastMessage.body.replace(/\s+/g, ' ') || t('chat.photo')}`;
  }

  const preview = formatPreview();
  const details = joinDetails([
    lastMessage && formatTimestamp(lastMessage.createdAt),
    !group.isMember && t('groups.notMember'),
  ]);
  const hasUnread = unreadCount > 0;
  const heading = hasUnread ? t('home.withUnread', { name, count: unreadCount }) : name;

  return (
    <Card label={joinLabelParts([heading, preview, details])} onPress={onPress} style={styles.card}>
      <Initials name={name} size={52} />
      <View style={styles.textColumn}>
        <Text variant="subheading">{name}</Text>
        <Text
          variant="small"
          weight={hasUnread ? 'semibold' : 'regular'}
          color={hasUnread ? 'text' : 'secondary'}
          numberOfLines={2}
        >
          {preview}
        </Text>
        {details ? (
          <Text variant="caption" color="hint">
            {details}
          </Text>
        ) : null}
      </View>
      <Badge count={unreadCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  textColumn: { flex: 1 },
});
