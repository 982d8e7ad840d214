import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useServices';
import { useMarkFeedRead } from '../../hooks/useUnread';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { NewsCard } from './NewsCard';
import { useNewsFeed } from './useNewsFeed';

export function NewsScreen({ route }: RouteProps<'News'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, serviceName } = useMembership(serviceId);
  const feed = useNewsFeed(serviceId);
  useMarkFeedRead(serviceId, 'news');

  return (
    <ListScreen
      title={t('tool.news')}
      subtitle={serviceName}
      skeleton="cards"
      query={feed}
      items={feed.data}
      renderItem={(post) => (
        <NewsCard
          post={post}
          showsVisibility={role === 'staff'}
          onPress={() => navigation.navigate('NewsPost', { serviceId, postId: post.id })}
        />
      )}
      empty={{ icon: 'newspaper-variant-outline', title: t('news.emptyTitle'), hint: t('news.emptyHint') }}
      create={
        role === 'staff' && {
          label: t('news.new'),
          onPress: () => navigation.navigate('NewNewsPost', { serviceId }),
        }
      }
    />
  );
}
