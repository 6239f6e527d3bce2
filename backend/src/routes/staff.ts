import { auditApi, staffApi } from '@hoopbell/domain';
import { readAuditLog } from '../flows/auditLog';
import { changeDuty, listStaff } from '../flows/staff/colleagues';
import { workAt } from '../services/staff/workplace';
import { route } from './route';

export const staffRoutes = [
  route(staffApi.list, listStaff),
  route(staffApi.changeDuty, changeDuty),
  route(staffApi.remove, changeDuty),
  route(staffApi.workAt, workAt),
  route(auditApi.list, readAuditLog),
];
