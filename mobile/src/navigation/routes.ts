import type { Channel } from '@hoopbell/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabRoutes = {
  Home: undefined;
  Admin: undefined;
  Classes: undefined;
  Attendance: { childId: string; date: string } | undefined;
  News: undefined;
  MyPage: undefined;
};

export type Routes = {
  Welcome: undefined;
  SignIn: { identifier?: string } | undefined;
  RequestCode: { purpose: 'signIn' | 'reset'; identifier: string };
  SignInCode: { identifier: string; resendAt: number };
  NewPassword: { identifier: string; resendAt: number };
  SignUp: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Security: undefined;
  ChangePassword: undefined;
  ConfirmChannel: { channel: Channel; resendAt: number };
  Scan: undefined;
  BranchPicker: undefined;
  EditAccount: undefined;
  ChildForm: { childId?: string };
  Enroll: { classId: string; startMonth: string };
  Enrollments: undefined;
  Pay: { invoiceId: string };
  Receipt: { paymentId: string; justPaid?: boolean };
  Payments: undefined;
  Subscriptions: undefined;
  StartAutopay: { enrollmentId: string };
  MakeupRequest: { childId: string; missedSessionId: string };
  Makeups: undefined;
  Inbox: undefined;

  Roster: { sessionId: string };
  RosterHistory: { sessionId: string };
  CheckInCode: { sessionId: string };
  Shuttle: { date: string };
  MakeupApprovals: undefined;
  PaymentStatus: undefined;
  BranchMenu: undefined;
};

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
