import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { enrollmentRoutes } from './enrollment';
import { familyRoutes } from './family';
import { inboxRoutes } from './inbox';
import { makeupsRoutes } from './makeups';
import { managementRoutes } from './management';
import { newsRoutes } from './news';
import { serverRoutes } from './server';
import { tuitionRoutes } from './tuition';

export const routes = [
  ...attendanceRoutes,
  ...familyRoutes,
  ...tuitionRoutes,
  ...enrollmentRoutes,
  ...managementRoutes,
  ...inboxRoutes,
  ...newsRoutes,
  ...makeupsRoutes,
  ...authRoutes,
  ...serverRoutes,
];
