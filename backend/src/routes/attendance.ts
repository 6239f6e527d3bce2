import { attendanceApi } from '@hoopbell/domain';
import { readCalendar } from '../services/attendance/calendar';
import { checkIn } from '../services/attendance/checkIn';
import { listSessions, readDesk } from '../services/attendance/desk';
import { readHistory } from '../services/attendance/history';
import { setMethod } from '../services/attendance/method';
import { readRoster } from '../services/attendance/roster';
import { saveRoster } from '../services/attendance/saveRoster';
import { listRiders } from '../services/attendance/shuttle';
import { route } from './route';

export const attendanceRoutes = [
  route(attendanceApi.roster, readRoster),
  route(attendanceApi.saveRoster, saveRoster),
  route(attendanceApi.calendar, readCalendar),
  route(attendanceApi.sessions, listSessions),
  route(attendanceApi.desk, readDesk),
  route(attendanceApi.shuttle, listRiders),
  route(attendanceApi.setMethod, setMethod),
  route(attendanceApi.history, readHistory),
  route(attendanceApi.checkIn, checkIn),
];
