export type ChildrenRoutes = {
  Children: undefined;
  /** With a family, it adds children to that one. */
  NewFamily: { familyId?: string } | undefined;
  DeskEnroll: { familyId: string; childId?: string };
  CorrectContact: { familyId: string };
  CorrectChild: { familyId: string; childId: string };
};
