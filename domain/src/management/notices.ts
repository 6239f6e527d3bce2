export const managementNotices = {};
