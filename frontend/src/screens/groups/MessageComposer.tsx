import { field, nameProblem } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TextInputBox } from '../../components/inputs/TextInputBox';
import { RemoteImage } from '../../components/RemoteImage';
import { UploadStatus } from '../../components/UploadStatus';
import { useConfirmLeaveDuringUpload } from '../../hooks/useConfirmLeaveDuringUpload';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOffline } from '../../hooks/useOffline';
import { useUpload } from '../../hooks/useUpload';
import { useAppDispatch, useAppSelector } from '../../store';
import { draftChanged, EMPTY_DRAFT } from '../../store/chatDrafts';
import { messageQueued } from '../../store/outbox';
import { radius, space } from '../../theme/metrics';
import { createId } from '../../utils/createId';
import { getProblemText } from '../../utils/errorText';

const BUTTON_SIZE = 52;

export function MessageComposer({ serviceId, groupId }: { serviceId: string; groupId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useOffline();
  const isShortWindow = useIsShortWindow();
  const { body, mediaPath } = useAppSelector(({ chatDrafts }) => chatDrafts[groupId] ?? EMPTY_DRAFT);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const setPhoto = (path: string | null) => dispatch(draftChanged({ groupId, mediaPath: path }));
  const { uploads, startUpload } = useUpload({ kinds: ['image'], onUploaded: ({ path }) => setPhoto(path) });
  const { pickFromLibrary, pickFromCamera } = useFilePicker(startUpload);

  const [upload] = uploads;
  useConfirmLeaveDuringUpload(uploads.length);
  const bodyProblem = field.note.safeParse(body, { error: nameProblem }).error?.issues[0]?.message;
  const canSend = !upload && !bodyProblem && (body.trim() !== '' || mediaPath !== null);

  function queueMessage(): void {
    dispatch(messageQueued({ id: createId(), serviceId, groupId, body: body.trim(), mediaPath }));
  }

  return (
    <View style={styles.composer}>
      {upload && <UploadStatus upload={upload} />}
      {!upload && mediaPath && (
        <View style={styles.attachmentRow}>
          <RemoteImage path={mediaPath} label={t('chat.photo')} style={styles.photo} />
          <Button
            kind="text"
            size="small"
            icon="close"
            label={t('files.removePhoto')}
            onPress={() => setPhoto(null)}
          />
        </View>
      )}
      <View style={styles.inputRow}>
        <IconButton
          icon="camera"
          tone="sky"
          size={BUTTON_SIZE}
          label={t('chat.addPhoto')}
          disabled={isOffline || upload !== undefined}
          onPress={() => setIsSourceSheetOpen(true)}
        />
        <TextInputBox
          hideLabel
          multiline
          numberOfLines={1}
          maxLines={isShortWindow ? 2 : 4}
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={body}
          error={bodyProblem && getProblemText(bodyProblem)}
          onChange={(text) => dispatch(draftChanged({ groupId, body: text }))}
          style={styles.input}
        />
        <IconButton
          icon="send"
          tone="lilac"
          size={BUTTON_SIZE}
          label={t('chat.send')}
          disabled={!canSend}
          onPress={queueMessage}
        />
      </View>
      <ActionSheet
        visible={isSourceSheetOpen}
        title={t('chat.addPhoto')}
        onClose={() => setIsSourceSheetOpen(false)}
        actions={[
          { label: t('files.choosePhoto'), icon: 'image-outline', onPress: pickFromLibrary },
          { label: t('files.takePhoto'), icon: 'camera-outline', onPress: pickFromCamera },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  attachmentRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  photo: { width: 72, height: 72, borderRadius: radius.input },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: { flex: 1 },
});
