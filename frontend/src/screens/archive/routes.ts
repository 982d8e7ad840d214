export type ArchiveRoutes = {
  Archive: { serviceId: string };
  NewArchiveFile: { serviceId: string; citizenId?: string };
  EditArchiveFile: { fileId: string };
  ArchiveViewer: { fileId: string };
};
