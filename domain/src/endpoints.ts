import { absenceApi } from './attendance/absenceApi';
import { attendanceApi } from './attendance/api';
import { auditApi } from './audit/api';
import { authApi } from './auth/api';
import { securityApi } from './auth/securityApi';
import { barsApi } from './bars/api';
import { branchesApi } from './branches/api';
import { careApi } from './care/api';
import { classesApi } from './classes/api';
import { classNoticesApi } from './classNotices/api';
import type { Endpoint } from './core/endpoint';
import { depositsApi } from './deposits/api';
import { enrollmentApi } from './enrollment/api';
import { familiesApi } from './families/api';
import { deskApi } from './families/desk';
import { guardiansApi } from './guardians/api';
import { importsApi } from './imports/api';
import { inboxApi } from './inbox/api';
import { noticeSettingsApi } from './inbox/settingsApi';
import { invitationsApi } from './invitations/api';
import { academyApi } from './legal/academy';
import { makeupsApi } from './makeups/api';
import { newsApi } from './news/api';
import { recoveryApi } from './recovery/api';
import { reportsApi } from './reports';
import { serverApi } from './server/api';
import { fleetApi } from './shuttle/fleetApi';
import { ridesApi } from './shuttle/ridesApi';
import { runsApi } from './shuttle/runsApi';
import { staffApi } from './staff/api';
import { changesApi } from './term/changesApi';
import { marchApi } from './term/marchApi';
import { waitlistApi } from './term/waitlistApi';
import { tuitionApi } from './tuition/api';

const groups: Record<string, Endpoint>[] = [
  serverApi,
  authApi,
  securityApi,
  academyApi,
  branchesApi,
  familiesApi,
  deskApi,
  importsApi,
  guardiansApi,
  invitationsApi,
  careApi,
  enrollmentApi,
  waitlistApi,
  changesApi,
  marchApi,
  attendanceApi,
  tuitionApi,
  depositsApi,
  classesApi,
  inboxApi,
  noticeSettingsApi,
  classNoticesApi,
  absenceApi,
  newsApi,
  barsApi,
  makeupsApi,
  fleetApi,
  ridesApi,
  runsApi,
  staffApi,
  auditApi,
  recoveryApi,
  reportsApi,
];

export const endpoints = groups.flatMap(group => Object.values(group));
