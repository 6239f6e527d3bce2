import { classesApi } from '@hoopbell/domain';
import {
  cancelSession,
  readCancelImpact,
  readRestoreImpact,
  restoreSession,
} from '../flows/classes/cancelSession';
import {
  closeDays,
  closeHolidays,
  readClosureImpact,
  readHolidayImpact,
} from '../flows/classes/closeDays';
import { editClass, readEditImpact } from '../flows/classes/editClass';
import { readReopenImpact, reopenDays } from '../flows/classes/reopenDays';
import { readRetireImpact, retireClass } from '../flows/classes/retireClass';
import { createClass, readTimetable } from '../services/classes/classes';
import { listClosures } from '../services/classes/closures';
import { listHolidays } from '../services/classes/holidays';
import { created, route } from './route';

export const classesRoutes = [
  route(classesApi.timetable, readTimetable),
  route(classesApi.createClass, createClass, created),
  route(classesApi.editImpact, readEditImpact),
  route(classesApi.editClass, editClass),
  route(classesApi.retireImpact, readRetireImpact),
  route(classesApi.retireClass, retireClass),
  route(classesApi.cancelImpact, readCancelImpact),
  route(classesApi.cancelSession, cancelSession),
  route(classesApi.restoreImpact, readRestoreImpact),
  route(classesApi.restoreSession, restoreSession),
  route(classesApi.closures, listClosures),
  route(classesApi.closureImpact, readClosureImpact),
  route(classesApi.closeDays, closeDays, created),
  route(classesApi.holidays, listHolidays),
  route(classesApi.holidayImpact, readHolidayImpact),
  route(classesApi.closeHolidays, closeHolidays, created),
  route(classesApi.reopenImpact, readReopenImpact),
  route(classesApi.reopenDays, reopenDays),
];
