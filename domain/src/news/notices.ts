export const newsNotices = {};
