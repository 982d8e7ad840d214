import { api } from '@dagsro/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditDeleteMenu } from '../../components/EditDeleteMenu';
import { MediaViewer } from '../../components/viewer/MediaViewer';
import { useApiQuery, usePagedQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';

const PREFETCH_ITEM_COUNT = 5;

export function AlbumViewerScreen({ route }: RouteProps<'AlbumViewer'>) {
  const { serviceId, albumId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isStaff = useMembership(serviceId).role === 'staff';
  const album = useApiQuery(api.gallery.getAlbum, { id: albumId }).data;
  const query = usePagedQuery(api.gallery.listItems, { albumId });
  const items = query.data ?? [];
  // Tracked by id, since a live update can change the current item's index.
  const [itemId, setItemId] = useState(route.params.itemId);
  const index = items.findIndex(({ id }) => id === itemId);
  const item = items[index];

  const remainingCount = items.length - index;
  const loadMore = useEffectEvent(query.loadMore);
  useEffect(() => {
    if (remainingCount <= PREFETCH_ITEM_COUNT) loadMore();
  }, [remainingCount]);

  const isItemRemoved = query.data !== undefined && !item;
  useEffect(() => {
    if (isItemRemoved && isFocused) navigation.goBack();
  }, [isItemRemoved, isFocused, navigation]);

  return (
    <MediaViewer
      query={query}
      items={query.data}
      index={index}
      totalCount={Math.max(items.length, album?.itemCount ?? 0)}
      onIndexChange={(nextIndex) => setItemId(items[nextIndex]?.id ?? itemId)}
      actions={
        isStaff &&
        item && (
          <EditDeleteMenu
            id={item.id}
            title={item.title ?? t(`files.kind.${item.kind}`)}
            color="white"
            deleteEndpoint={api.gallery.removeItem}
            deleteMessage={t('files.deleteMessage')}
            onEdit={() => navigation.navigate('EditAlbumItem', { itemId })}
          />
        )
      }
    />
  );
}
