export type TermRoutes = {
  ChangeClass: { enrollmentId: string; firstDay?: string };
  Leave: { enrollmentId: string };
  ChangeRequests: { enrollmentId?: string } | undefined;
  Waitlists: undefined;
  Waitlist: { classId: string };
  SchoolYear: undefined;
  ClassPlan: { classId: string };
};
