import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Skeleton } from '../components/Skeleton';
import { useOffline } from '../hooks/useOffline';
import type { QueryResult } from '../hooks/useApiQuery';
import { isRefusal } from '../services/api/ApiError';
import { getErrorText } from '../utils/errorText';

export type SkeletonShape = ComponentProps<typeof Skeleton>['shape'];

/** Rendered while `query` has no data: loading, refused, failed, or offline with no persisted copy. */
export function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryResult<unknown>;
  skeleton?: SkeletonShape;
}) {
  const { t } = useTranslation();
  const offline = useOffline();
  const retry = {
    label: t('common.tryAgain'),
    kind: 'outline',
    onPress: () => void query.refetch(),
  } as const;

  if (isRefusal(query.error))
    return <EmptyState icon="information-outline" title={getErrorText(query.error)} />;
  if (offline)
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('offline.notSaved')}
        hint={t('offline.notSavedHint')}
        action={retry}
      />
    );
  if (query.error)
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.couldNotLoad')}
        hint={getErrorText(query.error)}
        action={retry}
      />
    );
  return <Skeleton shape={skeleton} />;
}
