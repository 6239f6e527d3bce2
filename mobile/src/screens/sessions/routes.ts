export type SessionsRoutes = {
  Cancellations: undefined;
  Holidays: undefined;
};
