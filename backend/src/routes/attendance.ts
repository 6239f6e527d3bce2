import { absenceApi, attendanceApi } from '@hoopbell/domain';
import {
  listComingSessions,
  tellAbsence,
  tellAbsentDays,
  withdrawAbsence,
  withdrawAbsentDays,
} from '../flows/attendance/cantCome';
import { checkIn } from '../flows/attendance/checkIn';
import { saveRoster } from '../flows/attendance/saveRoster';
import { readDesk } from '../flows/desk';
import { readBranchMonth } from '../services/attendance/branchMonth';
import { readCalendar } from '../services/attendance/calendar';
import { readHistory } from '../services/attendance/history';
import { setMethod } from '../services/attendance/method';
import { readRoster } from '../services/attendance/roster';
import { readSaveOutcome } from '../services/attendance/saveOutcome';
import { listRiders } from '../services/attendance/shuttle';
import { listSessions } from '../services/attendance/summaries';
import { route } from './route';

export const attendanceRoutes = [
  route(attendanceApi.roster, readRoster),
  route(attendanceApi.saveRoster, saveRoster, { findsOwnRepeats: true }),
  route(attendanceApi.saveOutcome, readSaveOutcome),
  route(attendanceApi.calendar, readCalendar),
  route(attendanceApi.sessions, listSessions),
  route(attendanceApi.desk, readDesk),
  route(attendanceApi.branchMonth, readBranchMonth),
  route(attendanceApi.shuttle, listRiders),
  route(attendanceApi.setMethod, setMethod),
  route(attendanceApi.history, readHistory),
  route(attendanceApi.checkIn, checkIn),
  route(absenceApi.comingSessions, listComingSessions),
  route(absenceApi.tell, tellAbsence),
  route(absenceApi.withdraw, withdrawAbsence),
  route(absenceApi.tellDays, tellAbsentDays),
  route(absenceApi.withdrawDays, withdrawAbsentDays),
];
