export type GalleryRoutes = {
  Gallery: { serviceId: string };
  Album: { serviceId: string; albumId: string };
  AlbumForm: { serviceId: string; albumId?: string };
  AlbumItemForm: { itemId: string };
  AlbumViewer: { serviceId: string; albumId: string; itemId: string };
  ImageViewer: { path: string; title?: string };
};
