export type EnrollmentRoutes = {
  Enroll: { classId: string; startMonth: string };
  Enrollments: { childId?: string; enrollmentId?: string } | undefined;
};
