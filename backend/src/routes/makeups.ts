export const makeupsRoutes = [];
