export type DepositsRoutes = {
  MatchDeposits: undefined;
  Statement: { statementId: string };
};
