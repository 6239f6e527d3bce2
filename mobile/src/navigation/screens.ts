import { adminScreens } from '../screens/admin';
import { attendanceScreens } from '../screens/attendance';
import { authScreens } from '../screens/auth';
import { enrollmentScreens } from '../screens/enrollment';
import { securityScreens } from '../screens/security';
import { tuitionScreens } from '../screens/tuition';
import type { ScreenGroup } from './routes';
import { Tabs } from './Tabs';

// The first screen of a group is where it opens.

export const signedOutScreens: ScreenGroup = {
  ...authScreens,
};

export const parentScreens: ScreenGroup = {
  Tabs,
  ...attendanceScreens,
  ...enrollmentScreens,
  ...securityScreens,
  ...tuitionScreens,
};

export const administratorScreens: ScreenGroup = {
  ...parentScreens,
  ...adminScreens,
};
