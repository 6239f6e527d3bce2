export const managementRoutes = [];
