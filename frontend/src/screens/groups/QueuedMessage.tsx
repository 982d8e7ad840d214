import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useMe } from '../../contexts/me';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../store';
import { messageDequeued, messageStatusChanged, type OutboxMessage } from '../../store/outbox';
import { space } from '../../theme/metrics';
import { MessageBubble } from './MessageBubble';

export function QueuedMessage({ message }: { message: OutboxMessage }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const dispatch = useAppDispatch();
  const { id, status } = message;
  const isFailed = status === 'failed';
  useAnnouncement(isFailed ? t('chat.failedNotice') : undefined);

  return (
    <View style={styles.row}>
      <MessageBubble
        message={message}
        senderName={user.displayName}
        variant={status}
        status={t(`chat.${status}`)}
        statusIcon={isFailed ? 'alert-circle' : 'clock-outline'}
        actions={[]}
      />
      {isFailed && (
        <View style={styles.buttons}>
          <Button
            kind="text"
            size="small"
            tone="error"
            label={t('common.discard')}
            onPress={() => dispatch(messageDequeued(id))}
          />
          <Button
            kind="outline"
            size="small"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={() => dispatch(messageStatusChanged({ id, status: 'pending' }))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
});
