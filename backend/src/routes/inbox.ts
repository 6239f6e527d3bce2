import { inboxApi } from '@hoopbell/domain';
import { countUnread, listNotices, markRead } from '../services/notices/inbox';
import { route } from './route';

export const inboxRoutes = [
  route(inboxApi.unread, countUnread),
  route(inboxApi.notices, listNotices),
  route(inboxApi.markRead, markRead),
];
