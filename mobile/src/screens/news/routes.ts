export type NewsRoutes = {
  Reports: undefined;
};
