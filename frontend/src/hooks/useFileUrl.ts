import { api, HOUR_MS, type FileVariant } from '@dagsro/contract';
import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../contexts/device';
import { useSession } from '../contexts/session';
import { buildQueryKey } from '../services/api/queryKeys';

/** Half of a signed URL's shortest lifetime. */
const STALE_TIME_MS = HOUR_MS / 2;

/** Fetches the absolute signed URL of the uploaded file at `path`. */
export function useFileUrl(path: string, variant: FileVariant) {
  const { serverUrl } = useDevice();
  const { loadSignedUrls } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: buildQueryKey(api.media.signUrls, { path }),
    queryFn: () => loadSignedUrls(path),
    staleTime: STALE_TIME_MS,
  });
  const relativeUrl = variant === 'thumbnail' ? data?.thumbnailUrl : data?.url;
  return { url: relativeUrl ? serverUrl + relativeUrl : undefined, error, refetch };
}
