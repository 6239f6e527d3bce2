export type PaperworkRoutes = {
  YearStatements: undefined;
  CashBook: { month?: string } | undefined;
};
