import type { ScreenGroup } from '../../navigation/routes';
import { onDemand } from '../system/onDemand';

export const enrollmentScreens: ScreenGroup = {
  Enroll: onDemand(
    async () => (await import('./EnrollScreen')).EnrollScreen,
    'classId',
    'startMonth',
  ),
  Enrollments: onDemand(
    async () => (await import('./EnrollmentsScreen')).EnrollmentsScreen,
  ),
};
