export type RosterRoutes = {
  Roster: { sessionId: string };
  RosterHistory: { sessionId: string };
  CheckInCode: { sessionId: string };
};
