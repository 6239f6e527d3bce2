import type { ScreenGroup } from '../../navigation/routes';
import { EnrollmentsScreen } from './EnrollmentsScreen';
import { EnrollScreen } from './EnrollScreen';

export const enrollmentScreens: ScreenGroup = {
  Enroll: EnrollScreen,
  Enrollments: EnrollmentsScreen,
};
