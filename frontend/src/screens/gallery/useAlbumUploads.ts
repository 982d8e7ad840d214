import { api, type AlbumItem } from '@dagsro/contract';
import { useState } from 'react';
import { useSendRequest } from '../../hooks/useApiMutation';
import { useConfirmLeaveDuringUpload } from '../../hooks/useConfirmLeaveDuringUpload';
import { useUpload } from '../../hooks/useUpload';
import type { PickedFile } from '../../services/device/types';

/** Uploads files into an album, and asks before the screen is left with unfinished uploads. */
export function useAlbumUploads(albumId: string) {
  const sendRequest = useSendRequest();
  const [visibilityByUploadId] = useState(() => new Map<string, AlbumItem['visibility']>());
  const { uploads, startUpload } = useUpload({
    kinds: ['image', 'video'],
    onUploaded: ({ path }, id) =>
      sendRequest(api.gallery.createItem, { id, albumId, path, visibility: visibilityByUploadId.get(id) }),
  });

  useConfirmLeaveDuringUpload(uploads.length);

  function addFile(file: PickedFile, visibility: AlbumItem['visibility']): void {
    visibilityByUploadId.set(startUpload(file), visibility);
  }

  return { uploads, addFile };
}
