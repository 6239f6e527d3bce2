import type { CodeRequest } from './useCodeRequest';

/** `request` is missing when she came with a code already. */
type CodeParams = { identifier: string; request?: CodeRequest };

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: { identifier?: string } | undefined;
  RequestCode: { purpose: 'signIn' | 'reset'; identifier: string };
  SignInCode: CodeParams;
  NewPassword: CodeParams;
  DeskCode: { identifier?: string; code?: string } | undefined;
};
