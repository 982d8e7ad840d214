export type GalleryRoutes = {
  Gallery: { serviceId: string };
  Album: { serviceId: string; albumId: string };
  NewAlbum: { serviceId: string };
  EditAlbum: { albumId: string };
  EditAlbumItem: { itemId: string };
  AlbumViewer: { serviceId: string; albumId: string; itemId: string };
  ImageViewer: { path: string; title?: string };
};
