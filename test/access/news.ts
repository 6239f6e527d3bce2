export const newsAccess = {};
