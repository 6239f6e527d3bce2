export type AbsencesRoutes = {
  Away: { childId: string; date?: string };
};
