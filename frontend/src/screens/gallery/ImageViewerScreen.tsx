import { MediaViewer } from '../../components/viewer/MediaViewer';
import type { RouteProps } from '../../navigation/routes';

/** Displays a single uploaded image, such as one from a chat message. */
export function ImageViewerScreen({ route }: RouteProps<'ImageViewer'>) {
  const { path, title = null } = route.params;
  return <MediaViewer items={[{ id: path, path, kind: 'image', title }]} />;
}
