export type ClassNoticesRoutes = {
  ClassNotices: undefined;
  NewClassNotice: { classId?: string } | undefined;
  ClassNotice: { id: string };
};
