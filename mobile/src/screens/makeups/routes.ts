export type MakeupsRoutes = {
  MakeupRequest: { childId: string; missedSessionId: string };
  Makeups: undefined;
  MakeupApprovals: undefined;
};
