export type AuthRoutes = {
  Welcome: undefined;
  SignIn: { identifier?: string } | undefined;
  RequestCode: { purpose: 'signIn' | 'reset'; identifier: string };
  SignInCode: { identifier: string; resendAt?: number };
  NewPassword: { identifier: string; resendAt?: number };
};
