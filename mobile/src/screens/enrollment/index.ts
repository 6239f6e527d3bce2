import type { ScreenGroup } from '../../navigation/routes';
import { EnrollScreen } from './EnrollScreen';

export const enrollmentScreens: ScreenGroup = { Enroll: EnrollScreen };
