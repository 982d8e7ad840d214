import type { AlbumItem } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useFilePicker } from '../../hooks/useFilePicker';
import type { PickedFile } from '../../services/device/types';

interface Props {
  visible: boolean;
  isAlbumShared: boolean;
  onPicked: (file: PickedFile, visibility: AlbumItem['visibility']) => void;
  onClose: () => void;
}

export function AddItemsSheet({ visible, isAlbumShared, onPicked, onClose }: Props) {
  const { t } = useTranslation();
  const [isHidden, setIsHidden] = useState(false);
  const { pickFromLibrary, pickFromCamera } = useFilePicker((file) =>
    onPicked(file, isHidden ? 'members' : null),
  );

  function closeAndPick(openPicker: () => void): void {
    onClose();
    openPicker();
  }

  return (
    <Sheet visible={visible} padded={false} title={t('gallery.addItems')} onClose={onClose}>
      {(isAlbumShared || isHidden) && (
        <SwitchRow
          icon="eye-off-outline"
          tone="amber"
          label={t('gallery.hide')}
          hint={t('gallery.hideNewHint')}
          value={isHidden}
          onChange={setIsHidden}
        />
      )}
      <ListRow
        icon="image-multiple-outline"
        title={t('gallery.chooseItems')}
        onPress={() => closeAndPick(() => pickFromLibrary({ videos: true, several: true }))}
      />
      <ListRow
        icon="camera-outline"
        title={t('files.takePhoto')}
        onPress={() => closeAndPick(pickFromCamera)}
      />
    </Sheet>
  );
}
