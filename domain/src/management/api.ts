export const managementApi = {};
