export type ManagementRoutes = {
  BranchMenu: undefined;
  BranchDetails: undefined;
  Timetable: undefined;
  NewClass: undefined;
  EditClass: { classId: string };
  Cancellations: undefined;
  CloseDays: undefined;
  Families: undefined;
  Family: { parentId: string };
};
