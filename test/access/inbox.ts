export const inboxAccess = {};
