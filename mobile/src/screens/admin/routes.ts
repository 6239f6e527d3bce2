export type AdminRoutes = {
  Roster: { sessionId: string };
  RosterHistory: { sessionId: string };
  CheckInCode: { sessionId: string };
  Shuttle: { date: string };
};
