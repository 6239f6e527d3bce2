export type RecoveryRoutes = {
  /** `sought` is a name or a number. */
  SignInHelp: { sought?: string } | undefined;
};
