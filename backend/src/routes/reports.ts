import { reportsApi } from '@hoopbell/domain';
import { readBranchReport } from '../flows/reports/figures';
import { exportBranchReport } from '../flows/reports/file';
import { listReportRows } from '../flows/reports/lists';
import { route } from './route';

export const reportsRoutes = [
  route(reportsApi.report, readBranchReport),
  route(reportsApi.rows, listReportRows),
  route(reportsApi.file, exportBranchReport),
];
