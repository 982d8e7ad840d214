import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EditDeleteMenu } from '../../components/EditDeleteMenu';
import { RemoteImage } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useMembership } from '../../hooks/useServices';
import { useTimestampFormatter } from '../../hooks/useTimestampFormatter';
import { QueryFallback } from '../../layouts/QueryFallback';
import { Screen } from '../../layouts/Screen';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { NewsArticle } from './NewsArticle';
import { useNewsPost } from './useNewsFeed';

export function NewsPostScreen({ route }: RouteProps<'NewsPost'>) {
  const { serviceId, postId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { role } = useMembership(serviceId);
  const formatTimestamp = useTimestampFormatter(serviceId);
  const query = useNewsPost(serviceId, postId);

  if (!query.data) {
    return (
      <ScrollScreen title={t('tool.news')}>
        <QueryFallback query={query} skeleton="cards" />
      </ScrollScreen>
    );
  }

  const { title, bodyHtml, imagePath, authorName, publishedAt } = query.data;
  return (
    <Screen
      title={t('tool.news')}
      query={query}
      actions={
        role === 'staff' && (
          <EditDeleteMenu
            id={postId}
            title={title}
            deleteEndpoint={api.news.remove}
            deleteMessage={t('news.deleteMessage')}
            onEdit={() => navigation.navigate('EditNewsPost', { postId })}
            onDeleted={closeScreen}
          />
        )
      }
    >
      <Card padded={false} style={styles.card}>
        {imagePath && (
          <Touchable
            label={t('news.image')}
            onPress={() => navigation.navigate('ImageViewer', { path: imagePath, title })}
            style={styles.image}
          >
            <RemoteImage path={imagePath} style={StyleSheet.absoluteFill} />
          </Touchable>
        )}
        <NewsArticle
          title={title}
          bodyHtml={bodyHtml}
          byline={`${authorName} · ${formatTimestamp(publishedAt)}`}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: space.lg,
    marginTop: space.xs,
    marginBottom: space.md,
    overflow: 'hidden',
  },
  // The article loads no images, so this one is outside it and does not scroll.
  image: { height: '26%' },
});
