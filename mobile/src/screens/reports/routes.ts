import type { ReportList } from '@hoopbell/domain';

/** Without a branch, a report is of all that the account manages. */
export interface ReportScope {
  month?: string;
  branchId?: string;
}

export type ReportsRoutes = {
  BranchReport: ReportScope | undefined;
  ReportList: ReportScope & { kind: ReportList; classId?: string };
};
