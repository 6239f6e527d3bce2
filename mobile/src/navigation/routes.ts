import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AbsencesRoutes } from '../screens/absences/routes';
import type { AttendanceRoutes } from '../screens/attendance/routes';
import type { AuditRoutes } from '../screens/audit/routes';
import type { AuthRoutes } from '../screens/auth/routes';
import type { BranchesRoutes } from '../screens/branches/routes';
import type { ChildrenRoutes } from '../screens/children/routes';
import type { ClassesRoutes } from '../screens/classes/routes';
import type { ClassNoticesRoutes } from '../screens/classNotices/routes';
import type { DepositsRoutes } from '../screens/deposits/routes';
import type { EnrollmentRoutes } from '../screens/enrollment/routes';
import type { FamiliesRoutes } from '../screens/families/routes';
import type { ImportsRoutes } from '../screens/imports/routes';
import type { InboxRoutes } from '../screens/inbox/routes';
import type { MakeupsRoutes } from '../screens/makeups/routes';
import type { MyPageRoutes } from '../screens/myPage/routes';
import type { NewsRoutes } from '../screens/news/routes';
import type { PaperworkRoutes } from '../screens/paperwork/routes';
import type { RecoveryRoutes } from '../screens/recovery/routes';
import type { ReportsRoutes } from '../screens/reports/routes';
import type { RosterRoutes } from '../screens/roster/routes';
import type { SecurityRoutes } from '../screens/security/routes';
import type { SessionsRoutes } from '../screens/sessions/routes';
import type { ShuttleRoutes } from '../screens/shuttle/routes';
import type { SignUpRoutes } from '../screens/signUp/routes';
import type { StaffRoutes } from '../screens/staff/routes';
import type { TermRoutes } from '../screens/term/routes';
import type { TuitionRoutes } from '../screens/tuition/routes';

export type TabRoutes = {
  Home: undefined;
  Admin: undefined;
  Classes: undefined;
  Attendance: { childId: string; date: string } | undefined;
  News: { branchId: string; messageId?: string } | undefined;
  MyPage: undefined;
};

type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & BranchesRoutes &
  ClassesRoutes &
  DepositsRoutes &
  PaperworkRoutes &
  FamiliesRoutes &
  ChildrenRoutes &
  ImportsRoutes &
  AttendanceRoutes &
  AbsencesRoutes &
  ClassNoticesRoutes &
  AuditRoutes &
  AuthRoutes &
  RecoveryRoutes &
  ReportsRoutes &
  StaffRoutes &
  EnrollmentRoutes &
  TermRoutes &
  InboxRoutes &
  MakeupsRoutes &
  RosterRoutes &
  SessionsRoutes &
  ShuttleRoutes &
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
