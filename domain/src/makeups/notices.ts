export const makeupsNotices = {};
