export const inboxRoutes = [];
