import { attendanceApi } from './attendance/api';
import { authApi } from './auth/api';
import { securityApi } from './auth/securityApi';
import type { Endpoint } from './core/endpoint';
import { enrollmentApi } from './enrollment/api';
import { familyApi } from './family/api';
import { inboxApi } from './inbox/api';
import { makeupsApi } from './makeups/api';
import { managementApi } from './management/api';
import { newsApi } from './news/api';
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
  managementApi,
  inboxApi,
  newsApi,
  makeupsApi,
];

export const endpoints = groups.flatMap(group => Object.values(group));
