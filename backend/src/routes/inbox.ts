import { inboxApi, noticeSettingsApi } from '@hoopbell/domain';
import { countUnread, listNotices, markRead } from '../notices/inbox';
import { changeNoticeSettings, readNoticeSettings } from '../notices/settings';
import { route } from './route';

export const inboxRoutes = [
  route(inboxApi.unread, countUnread),
  route(inboxApi.notices, listNotices),
  route(inboxApi.markRead, markRead),
  route(noticeSettingsApi.read, readNoticeSettings),
  route(noticeSettingsApi.change, changeNoticeSettings),
];
