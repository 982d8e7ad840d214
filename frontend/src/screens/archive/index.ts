import type { ToolScreens } from '../../navigation/routes';
import { ArchiveScreen } from './ArchiveScreen';
import { ArchiveViewerScreen } from './ArchiveViewerScreen';
import { EditArchiveFileScreen } from './EditArchiveFileScreen';
import { NewArchiveFileScreen } from './NewArchiveFileScreen';

export const archive: ToolScreens = {
  pages: { Archive: ArchiveScreen },
  forms: {
    NewArchiveFile: NewArchiveFileScreen,
    EditArchiveFile: EditArchiveFileScreen,
    ArchiveViewer: ArchiveViewerScreen,
  },
};
