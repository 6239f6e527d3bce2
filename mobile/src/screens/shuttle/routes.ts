export type ShuttleRoutes = {
  Shuttle: { date: string };
  Run: { runId: string; date?: string };
  DayRide: { sessionId: string; childId: string };
  Fleet: undefined;
  Van: { vanId?: string };
  Stop: { stopId?: string };
  VanRecord: { vanId?: string } | undefined;
  UsualRides: undefined;
  UsualRide: { enrollmentId: string };
  Rides: { childId?: string; date?: string } | undefined;
  RideRequest: { enrollmentId: string };
};
