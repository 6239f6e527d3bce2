export type ClassesRoutes = {
  Timetable: undefined;
  NewClass:
    | { suggested?: { title: string; gradeMin?: number; gradeMax?: number } }
    | undefined;
  EditClass: { classId: string };
  CloseDays: undefined;
};
