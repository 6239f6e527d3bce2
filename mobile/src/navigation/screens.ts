import { adminScreens } from '../screens/admin';
import { attendanceScreens } from '../screens/attendance';
import { authScreens } from '../screens/auth';
import { enrollmentScreens } from '../screens/enrollment';
import { inboxScreens } from '../screens/inbox';
import { makeupAdminScreens, makeupScreens } from '../screens/makeups';
import { managementScreens } from '../screens/management';
import { myPageScreens } from '../screens/myPage';
import { newsAdminScreens } from '../screens/news';
import { securityScreens } from '../screens/security';
import { signUpScreens } from '../screens/signUp';
import { tuitionAdminScreens, tuitionScreens } from '../screens/tuition';
import type { ScreenGroup } from './routes';
import { Tabs } from './Tabs';

// The first screen of a group is where it opens.

export const signedOutScreens: ScreenGroup = {
  ...authScreens,
  ...signUpScreens,
};

export const parentScreens: ScreenGroup = {
  Tabs,
  ...attendanceScreens,
  ...enrollmentScreens,
  ...inboxScreens,
  ...makeupScreens,
  ...myPageScreens,
  ...securityScreens,
  ...tuitionScreens,
};

export const administratorScreens: ScreenGroup = {
  ...parentScreens,
  ...adminScreens,
  ...managementScreens,
  ...makeupAdminScreens,
  ...newsAdminScreens,
  ...tuitionAdminScreens,
};
