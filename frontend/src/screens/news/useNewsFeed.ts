import { api, type NewsPost } from '@dagsro/contract';
import { preferNewerCopy, useApiQuery, usePagedQuery, type QueryResult } from '../../hooks/useApiQuery';

/** Smaller than the default, since each post includes its body. */
const PAGE_SIZE = 20;

export const useNewsFeed = (serviceId: string) =>
  usePagedQuery(api.news.list, { serviceId, limit: PAGE_SIZE });

/** Falls back to the feed's persisted copy, so that a post opens offline without having been opened before. */
export function useNewsPost(serviceId: string, postId: string): QueryResult<NewsPost> {
  const query = useApiQuery(api.news.get, { id: postId });
  const feed = useNewsFeed(serviceId);
  const feedPost = feed.data?.find(({ id }) => id === postId);
  return preferNewerCopy(query, feedPost && { data: feedPost, updatedAt: feed.updatedAt });
}
