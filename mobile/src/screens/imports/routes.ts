export type ImportsRoutes = {
  /** With an import, it shows that one's preview. */
  Import: { importId?: string } | undefined;
};
