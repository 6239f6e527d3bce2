import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { enrollmentRoutes } from './enrollment';
import { familyRoutes } from './family';
import { serverRoutes } from './server';
import { tuitionRoutes } from './tuition';

export const routes = [
  ...attendanceRoutes,
  ...familyRoutes,
  ...tuitionRoutes,
  ...enrollmentRoutes,
  ...authRoutes,
  ...serverRoutes,
];
