export const managementAccess = {};
