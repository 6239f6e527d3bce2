import { newsApi } from '@hoopbell/domain';
import { blockAuthor, unblockMember } from '../services/news/blocks';
import {
  listRemoved,
  listVisitors,
  readMember,
} from '../services/news/members';
import { listMuted, muteMember, unmuteMember } from '../services/news/mutes';
import {
  listRooms,
  markRead,
  readChanges,
  readMessages,
} from '../services/news/reading';
import {
  keepMessage,
  listReports,
  removeMessage,
  reportMessage,
} from '../services/news/reports';
import { route } from './route';

export const newsRoutes = [
  route(newsApi.rooms, listRooms),
  route(newsApi.history, readMessages),
  route(newsApi.changes, readChanges),
  route(newsApi.markRead, markRead),
  route(newsApi.report, reportMessage),
  route(newsApi.block, blockAuthor),
  route(newsApi.unblock, unblockMember),
  route(newsApi.reports, listReports),
  route(newsApi.keep, keepMessage),
  route(newsApi.remove, removeMessage),
  route(newsApi.removed, listRemoved),
  route(newsApi.visitors, listVisitors),
  route(newsApi.member, readMember),
  route(newsApi.muted, listMuted),
  route(newsApi.mute, muteMember),
  route(newsApi.unmute, unmuteMember),
];
