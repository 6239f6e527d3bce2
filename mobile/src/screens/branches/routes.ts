export type BranchesRoutes = {
  BranchMenu: undefined;
  BranchMore: undefined;
  BranchDetails: undefined;
  LegalDetails: undefined;
};
