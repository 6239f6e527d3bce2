import { classNoticesApi } from '@hoopbell/domain';
import {
  listClassNotices,
  readClassNotice,
} from '../services/classNotices/readers';
import {
  listAudiences,
  sendClassNotice,
  withdrawClassNotice,
} from '../services/classNotices/send';
import { created, route } from './route';

export const classNoticesRoutes = [
  route(classNoticesApi.audiences, listAudiences),
  route(classNoticesApi.list, listClassNotices),
  route(classNoticesApi.send, sendClassNotice, created),
  route(classNoticesApi.readers, readClassNotice),
  route(classNoticesApi.withdraw, withdrawClassNotice),
];
