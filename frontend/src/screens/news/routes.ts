export type NewsRoutes = {
  News: { serviceId: string };
  NewsPost: { serviceId: string; postId: string };
  NewNewsPost: { serviceId: string };
  EditNewsPost: { postId: string };
};
