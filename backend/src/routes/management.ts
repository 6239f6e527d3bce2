import { managementApi } from '@hoopbell/domain';
import { cancelSession, restoreSession } from '../services/management/cancel';
import {
  createClass,
  editClass,
  readTimetable,
} from '../services/management/classes';
import {
  closeDays,
  listClosures,
  reopenDays,
} from '../services/management/closures';
import { editDetails, readDetails } from '../services/management/details';
import { listFamilies, readFamily } from '../services/management/families';
import { retireClass } from '../services/management/retire';
import { created, route } from './route';

export const managementRoutes = [
  route(managementApi.timetable, readTimetable),
  route(managementApi.createClass, createClass, created),
  route(managementApi.editClass, editClass),
  route(managementApi.retireClass, retireClass),
  route(managementApi.cancelSession, cancelSession),
  route(managementApi.restoreSession, restoreSession),
  route(managementApi.closures, listClosures),
  route(managementApi.closeDays, closeDays, created),
  route(managementApi.reopenDays, reopenDays),
  route(managementApi.families, listFamilies),
  route(managementApi.family, readFamily),
  route(managementApi.details, readDetails),
  route(managementApi.editDetails, editDetails),
];
