import { api, type AlbumItem } from '@dagsro/contract';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ConfirmProvider';
import { useSendRequest } from '../../hooks/useApiMutation';
import { useUpload } from '../../hooks/useUpload';
import type { PickedFile } from '../../services/device/types';

/** Uploads files into an album, and asks before the screen is left with unfinished uploads. */
export function useAlbumUploads(albumId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const sendRequest = useSendRequest();
  const [visibilityByUploadId] = useState(() => new Map<string, AlbumItem['visibility']>());
  const { uploads, startUpload } = useUpload({
    kinds: ['image', 'video'],
    onUploaded: ({ path }, id) =>
      sendRequest(api.gallery.createItem, { id, albumId, path, visibility: visibilityByUploadId.get(id) }),
  });

  usePreventRemove(uploads.length > 0, async ({ data }) => {
    const shouldLeave = await confirm({
      title: t('gallery.leaveTitle', { count: uploads.length }),
      choices: [{ value: true, label: t('gallery.leave'), danger: true }],
      dismissLabel: t('gallery.stay'),
    });
    if (shouldLeave) navigation.dispatch(data.action);
  });

  function addFile(file: PickedFile, visibility: AlbumItem['visibility']): void {
    visibilityByUploadId.set(startUpload(file), visibility);
  }

  return { uploads, addFile };
}
