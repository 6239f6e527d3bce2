export type MyPageRoutes = {
  BranchPicker: undefined;
  EditAccount: undefined;
  ChildForm: { childId?: string };
  DeleteAccount: undefined;
};
