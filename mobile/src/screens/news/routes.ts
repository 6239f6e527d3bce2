export type NewsRoutes = {
  Reports: { messageId?: string } | undefined;
  Visitors: undefined;
};
