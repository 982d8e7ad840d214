import type { ToolScreens } from '../../navigation/routes';
import { EditAlbumScreen, NewAlbumScreen } from './AlbumFormScreens';
import { AlbumScreen } from './AlbumScreen';
import { AlbumViewerScreen } from './AlbumViewerScreen';
import { EditAlbumItemScreen } from './EditAlbumItemScreen';
import { GalleryScreen } from './GalleryScreen';
import { ImageViewerScreen } from './ImageViewerScreen';

export const gallery: ToolScreens = {
  pages: { Gallery: GalleryScreen, Album: AlbumScreen },
  forms: {
    NewAlbum: NewAlbumScreen,
    EditAlbum: EditAlbumScreen,
    EditAlbumItem: EditAlbumItemScreen,
    AlbumViewer: AlbumViewerScreen,
    ImageViewer: ImageViewerScreen,
  },
};
