export type ManagementRoutes = {
  BranchMenu: undefined;
};
