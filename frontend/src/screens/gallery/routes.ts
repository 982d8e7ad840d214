export type GalleryRoutes = {
  Gallery: { serviceId: string };
};
