import { api } from '@dagsro/contract';
import { MediaViewer } from '../../components/viewer/MediaViewer';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { RouteProps } from '../../navigation/routes';

export function ArchiveViewerScreen({ route }: RouteProps<'ArchiveViewer'>) {
  const query = useApiQuery(api.archive.get, { id: route.params.fileId });
  return <MediaViewer query={query} items={query.data && [query.data]} />;
}
