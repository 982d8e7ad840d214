import { clockTimeIn, type ChatMessage, type GroupDetail } from '@dagsro/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useMe } from '../../contexts/me';
import { useMembership } from '../../hooks/useServices';
import { space } from '../../theme/metrics';
import { MessageBubble } from './MessageBubble';
import { useMessageActions } from './useMessageActions';

const AVATAR_SIZE = 40;

interface Props {
  group: GroupDetail;
  message: ChatMessage;
  /** False when the previous message has the same sender. */
  showsSender: boolean;
}

export const SentMessage = memo(function SentMessage({ group, message, showsSender }: Props) {
  const { t } = useTranslation();
  const { role, timeZone } = useMembership(group.serviceId);
  const isOwn = message.senderId === useMe().user.id;
  const actions = useMessageActions(message, { canDelete: isOwn || role === 'staff' });
  const photoPath = group.members.find(({ id }) => id === message.senderId)?.photoPath ?? null;

  return (
    <View style={[styles.row, showsSender && styles.firstOfSender]}>
      {!isOwn && (
        <View style={styles.avatar}>
          {showsSender && (
            <Avatar person={{ displayName: message.senderName, photoPath }} size={AVATAR_SIZE} />
          )}
        </View>
      )}
      <View style={[styles.column, isOwn && styles.ownColumn]}>
        {showsSender && !isOwn && (
          <Text variant="caption" weight="semibold" color="secondary">
            {message.senderName}
          </Text>
        )}
        {message.deletedAt ? (
          <Chip icon="cancel" label={t('chat.deleted')} />
        ) : (
          <MessageBubble
            message={message}
            senderName={message.senderName}
            variant={isOwn ? 'own' : 'received'}
            status={clockTimeIn(message.createdAt, timeZone)}
            actions={actions}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs },
  firstOfSender: { paddingTop: space.md },
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, gap: 2 },
  ownColumn: { alignItems: 'flex-end' },
});
