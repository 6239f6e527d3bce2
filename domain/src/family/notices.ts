export const familyNotices = {};
