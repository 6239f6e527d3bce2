export type StaffRoutes = {
  Staff: undefined;
  Colleague: { parentId: string };
  InviteStaff: undefined;
  Branches: undefined;
  BranchName: { branchId?: string } | undefined;
};
