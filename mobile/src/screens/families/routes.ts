export type FamiliesRoutes = {
  Family: { parentId: string; childId?: string };
  UnpaidSeats: undefined;
};
