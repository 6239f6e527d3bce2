export type InboxRoutes = {
  Inbox: undefined;
  NoticeSettings: undefined;
};
