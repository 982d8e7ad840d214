import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditDeleteMenu } from '../../components/EditDeleteMenu';
import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCramped } from '../../hooks/useCramped';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { AddItemsSheet } from './AddItemsSheet';
import { AlbumItemTile } from './AlbumItemTile';
import { UploadQueueStatus } from './UploadQueueStatus';
import { useAlbumUploads } from './useAlbumUploads';

export function AlbumScreen({ route }: RouteProps<'Album'>) {
  const { serviceId, albumId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isStaff = useMembership(serviceId).role === 'staff';
  const album = useApiQuery(api.gallery.getAlbum, { id: albumId }).data;
  const query = usePagedQuery(api.gallery.listItems, { albumId });
  const { uploads, addFile } = useAlbumUploads(albumId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCramped = useCramped();
  const uploadStatus = uploads.length > 0 && <UploadQueueStatus uploads={uploads} />;

  return (
    <>
      <ListScreen
        title={album?.title ?? t('tool.gallery')}
        subtitle={album && t(`gallery.audience.${album.visibility}`)}
        actions={
          isStaff &&
          album && (
            <EditDeleteMenu
              id={albumId}
              title={album.title}
              deleteEndpoint={api.gallery.removeAlbum}
              deleteMessage={t('gallery.deleteAlbumMessage')}
              onEdit={() => navigation.navigate('EditAlbum', { albumId })}
              onDeleted={closeScreen}
            />
          )
        }
        // With large text the status can be taller than the screen, so it scrolls with the list.
        pinned={!isCramped && uploadStatus}
        header={isCramped && uploadStatus}
        query={query}
        items={query.data}
        columns={3}
        skeleton="tiles"
        empty={{
          icon: 'image-outline',
          title: t('gallery.emptyAlbumTitle'),
          hint: t('gallery.emptyAlbumHint'),
        }}
        create={isStaff && { label: t('gallery.addItems'), onPress: () => setIsSheetOpen(true) }}
        renderItem={(item, index) => (
          <AlbumItemTile
            item={item}
            index={index}
            onPress={() => navigation.navigate('AlbumViewer', { serviceId, albumId, itemId: item.id })}
          />
        )}
      />
      <AddItemsSheet
        visible={isSheetOpen}
        isAlbumShared={album?.visibility === 'relatives'}
        onPicked={addFile}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
