import { api, type HandoverNote } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Aside } from '../../components/Aside';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useMe } from '../../contexts/me';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirmDestructive } from '../../hooks/useConfirmDestructive';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { space } from '../../theme/metrics';
import { formatInstant } from '../../utils/dateLabels';
import { capitalised } from '../../utils/dateText';

interface Props {
  note: HandoverNote;
  authorPhotoPath: string | null;
  timeZone: string;
}

export function NoteRow({ note, authorPhotoPath, timeZone }: Props) {
  const { t } = useTranslation();
  const confirmDestructive = useConfirmDestructive();
  const isOffline = useOffline();
  const userId = useMe().user.id;
  const now = useNow();
  const markRead = useApiMutation(api.handover.markNotesRead);
  const removeNote = useApiMutation(api.handover.removeNote).mutate;
  const isAuthor = note.authorId === userId;
  const isUnread = !isAuthor && !note.readers.some((reader) => reader.userId === userId);
  const readerNames = note.readers.map(({ name }) => name).join(', ');

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmDestructive({
      title: t('handover.deleteTitle'),
      message: t('handover.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await removeNote({ id: note.id });
  }

  return (
    <View style={styles.note}>
      <ListRow
        flush
        leading={<Avatar person={{ displayName: note.authorName, photoPath: authorPhotoPath }} size={40} />}
        title={note.authorName}
        subtitle={capitalised(formatInstant(note.createdAt, timeZone, now))}
        trailing={
          isAuthor && (
            <IconButton
              icon="trash-can-outline"
              color="secondary"
              label={t('handover.deleteNote')}
              disabled={isOffline}
              onPress={confirmDeletion}
            />
          )
        }
      />
      <Text selectable>{note.body}</Text>
      <View style={styles.readers}>
        <Icon name={readerNames ? 'check-all' : 'eye-off-outline'} size={18} color="secondary" />
        <Aside style={styles.readerNames}>
          {readerNames ? t('handover.readBy', { names: readerNames }) : t('handover.noReaders')}
        </Aside>
      </View>
      {isUnread && (
        <Button
          kind="tonal"
          size="small"
          icon="check"
          label={t('handover.markRead')}
          busy={markRead.isPending}
          disabled={isOffline}
          onPress={() => markRead.mutate({ ids: [note.id] })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  readers: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  readerNames: { flex: 1 },
});
