import type { ToolScreens } from '../../navigation/routes';
import { ImageViewerScreen } from './ImageViewerScreen';

export const gallery: ToolScreens = { forms: { ImageViewer: ImageViewerScreen } };
