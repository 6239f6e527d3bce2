import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { barsRoutes } from './bars';
import { branchesRoutes } from './branches';
import { careRoutes } from './care';
import { classesRoutes } from './classes';
import { classNoticesRoutes } from './classNotices';
import { depositsRoutes } from './deposits';
import { enrollmentRoutes } from './enrollment';
import { familiesRoutes } from './families';
import { guardiansRoutes } from './guardians';
import { importsRoutes } from './imports';
import { inboxRoutes } from './inbox';
import { invitationsRoutes } from './invitations';
import { makeupsRoutes } from './makeups';
import { newsRoutes } from './news';
import { recoveryRoutes } from './recovery';
import { reportsRoutes } from './reports';
import { serverRoutes } from './server';
import { shuttleRoutes } from './shuttle';
import { staffRoutes } from './staff';
import { termRoutes } from './term';
import { tuitionRoutes } from './tuition';

export const routes = [
  ...attendanceRoutes,
  ...familiesRoutes,
  ...tuitionRoutes,
  ...importsRoutes,
  ...depositsRoutes,
  ...enrollmentRoutes,
  ...termRoutes,
  ...classesRoutes,
  ...inboxRoutes,
  ...classNoticesRoutes,
  ...newsRoutes,
  ...barsRoutes,
  ...makeupsRoutes,
  ...shuttleRoutes,
  ...careRoutes,
  ...guardiansRoutes,
  ...invitationsRoutes,
  ...branchesRoutes,
  ...staffRoutes,
  ...recoveryRoutes,
  ...reportsRoutes,
  ...authRoutes,
  ...serverRoutes,
];
