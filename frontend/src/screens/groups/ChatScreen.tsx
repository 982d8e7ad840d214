import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useStopSpeechOnBlur } from '../../hooks/useSpeech';
import { useMarkGroupRead } from '../../hooks/useUnread';
import { QueryFallback } from '../../layouts/QueryFallback';
import { Screen } from '../../layouts/Screen';
import type { RouteProps } from '../../navigation/routes';
import { isRefusal } from '../../services/api/ApiError';
import { useAppSelector } from '../../store';
import { space } from '../../theme/metrics';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { QueuedMessage } from './QueuedMessage';
import { useMessages } from './useMessages';

export function ChatScreen({ route }: RouteProps<'Chat'>) {
  const { groupId, summary } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groupQuery = useApiQuery(api.groups.get, { id: groupId });
  const messagesQuery = useMessages(groupId);
  const queuedMessages = useAppSelector(
    ({ outbox }) => outbox.messages.filter((message) => message.groupId === groupId),
    shallowEqual,
  );
  const group = groupQuery.data;
  const { serviceId, name = t('chat.title') } = group ?? summary ?? {};
  useMarkGroupRead(groupId, messagesQuery.data?.syncedThrough);
  useStopSpeechOnBlur();

  function getSubtitle(): string | undefined {
    if (group?.kind === 'relatives') return t('chat.relativesGroup');
    return group && t('groups.memberCount', { count: group.members.length });
  }

  return (
    <Screen
      key={groupId}
      title={name}
      subtitle={getSubtitle()}
      offlineHint={t('chat.offlineHint')}
      query={messagesQuery}
      actions={
        group && (
          <IconButton
            icon="account-multiple"
            tone="pink"
            size={44}
            label={t('groups.members')}
            onPress={() => navigation.navigate('GroupMembers', { serviceId: group.serviceId, groupId })}
          />
        )
      }
    >
      {group && messagesQuery.data ? (
        <MessageList
          group={group}
          page={messagesQuery.data}
          queuedMessages={queuedMessages}
          isLoadingOlder={messagesQuery.isLoadingOlder}
          onLoadOlder={messagesQuery.loadOlder}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.fallback}>
          {queuedMessages.map((message) => (
            <QueuedMessage key={message.id} message={message} />
          ))}
          <QueryFallback query={group ? messagesQuery : groupQuery} />
        </ScrollView>
      )}
      {serviceId && !isRefusal(messagesQuery.error) && (
        <MessageComposer serviceId={serviceId} groupId={groupId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fallback: { paddingHorizontal: space.lg } });
