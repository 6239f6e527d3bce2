export type MakeupsRoutes = {
  MakeupRequest: { childId: string; missedSessionId: string };
  Makeups: { makeupId?: string } | undefined;
  MakeupApprovals: { makeupId?: string } | undefined;
};
