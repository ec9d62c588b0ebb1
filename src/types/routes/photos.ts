export type PhotosRoutes = {
  MyPhotos: undefined;
};
