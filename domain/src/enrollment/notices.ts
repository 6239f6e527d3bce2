export const enrollmentNotices = {};
