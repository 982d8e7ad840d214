import type { GroupDetail, MessagePage } from '@dagsro/contract';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useNow';
import { useMembership } from '../../hooks/useServices';
import { listLoadedMessages } from '../../services/chat/messageCache';
import type { OutboxMessage } from '../../store/outbox';
import { space } from '../../theme/metrics';
import { formatDayLabel } from '../../utils/dateLabels';
import { buildChatRows, type ChatRow } from './chatRows';
import { QueuedMessage } from './QueuedMessage';
import { SentMessage } from './SentMessage';

/** A new message scrolls into view only if the reader is within this many points of the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface Props {
  group: GroupDetail;
  page: MessagePage;
  queuedMessages: OutboxMessage[];
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
}

export function MessageList({ group, page, queuedMessages, isLoadingOlder, onLoadOlder }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useMembership(group.serviceId);
  const today = useToday(timeZone);
  const list = useRef<FlatList<ChatRow>>(null);
  const rows = useMemo(
    () => buildChatRows(listLoadedMessages(page), queuedMessages, timeZone),
    [page, queuedMessages, timeZone],
  );

  const lastQueuedId = queuedMessages.at(-1)?.id;
  useEffect(() => {
    if (lastQueuedId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastQueuedId]);

  function renderRow({ item: row }: { item: ChatRow }) {
    if (row.type === 'sent')
      return <SentMessage group={group} message={row.message} showsSender={row.showsSender} />;
    if (row.type === 'queued') return <QueuedMessage message={row.message} />;
    return (
      <Text variant="caption" weight="semibold" color="hint" center style={styles.date}>
        {formatDayLabel(row.date, today, 'long')}
      </Text>
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollView>
        <EmptyState icon="message-outline" title={t('chat.emptyTitle')} hint={t('chat.emptyHint')} />
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={list}
      testID="messages"
      inverted
      data={rows}
      renderItem={renderRow}
      initialNumToRender={15}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      onEndReached={onLoadOlder}
      ListFooterComponent={
        isLoadingOlder ? <ActivityIndicator accessible accessibilityLabel={t('controls.loading')} /> : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  date: { paddingTop: space.lg, paddingBottom: space.xs },
});
