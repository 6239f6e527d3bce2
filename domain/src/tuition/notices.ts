export const tuitionNotices = {};
