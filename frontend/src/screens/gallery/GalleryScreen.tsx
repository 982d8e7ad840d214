import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useCramped } from '../../hooks/useCramped';
import { useMembership } from '../../hooks/useServices';
import { useMarkFeedRead } from '../../hooks/useUnread';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { AlbumCard } from './AlbumCard';

const MIN_TWO_COLUMN_WIDTH = 300;

export function GalleryScreen({ route }: RouteProps<'Gallery'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, serviceName } = useMembership(serviceId);
  const isCramped = useCramped(MIN_TWO_COLUMN_WIDTH);
  const query = usePagedQuery(api.gallery.listAlbums, { serviceId });
  useMarkFeedRead(serviceId, 'gallery');

  return (
    <ListScreen
      title={t('tool.gallery')}
      subtitle={serviceName}
      query={query}
      items={query.data}
      columns={isCramped ? 1 : 2}
      skeleton="tiles"
      empty={{ icon: 'image-multiple-outline', title: t('gallery.emptyTitle'), hint: t('gallery.emptyHint') }}
      create={
        role === 'staff' && {
          label: t('gallery.newAlbum'),
          onPress: () => navigation.navigate('NewAlbum', { serviceId }),
        }
      }
      renderItem={(album) => (
        <AlbumCard
          album={album}
          showsSharing={role !== 'relative'}
          onPress={() => navigation.navigate('Album', { serviceId, albumId: album.id })}
        />
      )}
    />
  );
}
