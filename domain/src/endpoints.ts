import { attendanceApi } from './attendance/api';
import { authApi } from './auth/api';
import { securityApi } from './auth/securityApi';
import type { Endpoint } from './core/endpoint';
import { enrollmentApi } from './enrollment/api';
import { familyApi } from './family/api';
import { serverApi } from './server/api';
import { tuitionApi } from './tuition/api';

const groups: Record<string, Endpoint>[] = [
  serverApi,
  authApi,
  securityApi,
  familyApi,
  enrollmentApi,
  attendanceApi,
  tuitionApi,
];

export const endpoints = groups.flatMap(group => Object.values(group));
