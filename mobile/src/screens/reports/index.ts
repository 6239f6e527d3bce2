import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const reportsScreens: ScreenGroup = {
  BranchReport: onDemand(
    async () => (await import('./BranchReportScreen')).BranchReportScreen,
  ),
  ReportList: onDemand(
    async () => (await import('./ReportListScreen')).ReportListScreen,
    'kind',
  ),
};
