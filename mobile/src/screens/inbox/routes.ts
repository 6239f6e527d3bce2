export type InboxRoutes = {
  Inbox: undefined;
};
