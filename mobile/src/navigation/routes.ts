import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AdminRoutes } from '../screens/admin/routes';
import type { AttendanceRoutes } from '../screens/attendance/routes';
import type { AuthRoutes } from '../screens/auth/routes';
import type { EnrollmentRoutes } from '../screens/enrollment/routes';
import type { InboxRoutes } from '../screens/inbox/routes';
import type { MakeupsRoutes } from '../screens/makeups/routes';
import type { ManagementRoutes } from '../screens/management/routes';
import type { MyPageRoutes } from '../screens/myPage/routes';
import type { NewsRoutes } from '../screens/news/routes';
import type { SecurityRoutes } from '../screens/security/routes';
import type { SignUpRoutes } from '../screens/signUp/routes';
import type { TuitionRoutes } from '../screens/tuition/routes';

export type TabRoutes = {
  Home: undefined;
  Admin: undefined;
  Classes: undefined;
  Attendance: { childId: string; date: string } | undefined;
  News: { branchId: string } | undefined;
  MyPage: undefined;
};

type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AdminRoutes &
  AttendanceRoutes &
  AuthRoutes &
  EnrollmentRoutes &
  InboxRoutes &
  MakeupsRoutes &
  ManagementRoutes &
  MyPageRoutes &
  NewsRoutes &
  SecurityRoutes &
  SignUpRoutes &
  TuitionRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** The screens that one area adds to the root stack. */
export type ScreenGroup = {
  [Name in keyof Routes]?: ComponentType<ScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}
