import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMarkGroupRead } from '../../hooks/useUnread';
import { QueryFallback } from '../../layouts/QueryFallback';
import { Screen } from '../../layouts/Screen';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';
import { useAppSelector } from '../../store';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { QueuedMessage } from './QueuedMessage';
import { useMessages } from './useMessages';

export function ChatScreen({ route }: RouteProps<'Chat'>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groupQuery = useApiQuery(api.groups.get, { id: groupId });
  const messagesQuery = useMessages(groupId);
  const queuedMessages = useAppSelector(
    ({ outbox }) => outbox.messages.filter((message) => message.groupId === groupId),
    shallowEqual,
  );
  const group = groupQuery.data;
  useMarkGroupRead(groupId, messagesQuery.data?.syncedThrough);

  if (!group || !messagesQuery.data) {
    return (
      <ScrollScreen title={group?.name ?? t('chat.title')}>
        {queuedMessages.map((message) => (
          <QueuedMessage key={message.id} message={message} />
        ))}
        <QueryFallback query={group ? messagesQuery : groupQuery} />
      </ScrollScreen>
    );
  }

  return (
    <Screen
      key={groupId}
      title={group.name}
      subtitle={
        group.kind === 'relatives'
          ? t('chat.relativesGroup')
          : t('groups.memberCount', { count: group.members.length })
      }
      offlineHint={t('chat.offlineHint')}
      query={messagesQuery}
      actions={
        <IconButton
          icon="account-multiple"
          tone="pink"
          size={44}
          label={t('groups.members')}
          onPress={() => navigation.navigate('GroupMembers', { serviceId: group.serviceId, groupId })}
        />
      }
    >
      <MessageList
        group={group}
        page={messagesQuery.data}
        queuedMessages={queuedMessages}
        isLoadingOlder={messagesQuery.isLoadingOlder}
        onLoadOlder={messagesQuery.loadOlder}
      />
      <MessageComposer serviceId={group.serviceId} groupId={groupId} />
    </Screen>
  );
}
