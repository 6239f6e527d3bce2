import { adminText } from '../../mobile/src/i18n/admin';
import { attendanceText } from '../../mobile/src/i18n/attendance';
import { commonText } from '../../mobile/src/i18n/common';
import { tab, tap } from './stage';

const roster = tap(adminText, 'takeAttendance');
const calendar = tab(commonText, 'Attendance');
const mark =
  (status, row) =>
  ({ phone, say }) =>
    phone.page
      .getByRole('radio', { name: `: ${say(attendanceText, status)}` })
      .nth(row)
      .click();
const someMarks = [
  mark('present', 0),
  mark('present', 1),
  mark('absent', 2),
  mark('present', 3),
  mark('excused', 5),
  tap(adminText, 'lastRiders'),
];
const saveOne = tap(adminText, 'saveChanges', { count: 1 });

const markedByColleague = ({ academy, account }) => academy.sql`
  insert into attendance (session_id, child_id, status, method, marked_by, marked_at)
  select session_id, child_id, 'excused', 'manual', ${account.id}, ${academy.context.clock.now()}
  from places where date = '2027-01-21'
  on conflict (session_id, child_id) do update
  set (status, method, marked_by, marked_at) = (excluded.status, excluded.method, excluded.marked_by, excluded.marked_at)`;

export const attendanceScenes = [
  { name: 'admin', as: 'admin', reads: true },
  { name: 'admin-empty', as: 'newAdmin' },
  {
    name: 'admin-yesterday',
    as: 'admin',
    steps: [tap(commonText, 'previousDay')],
  },
  { name: 'roster', as: 'admin', steps: [roster, ...someMarks] },
  {
    name: 'roster-later-day',
    as: 'admin',
    steps: [tap(commonText, 'nextDay'), ({ phone }) => phone.tap(/^16:00/)],
    reads: true,
  },
  {
    name: 'roster-not-saved',
    as: 'admin',
    steps: [
      roster,
      mark('absent', 1),
      ({ phone }) => phone.context.setOffline(true),
      saveOne,
    ],
  },
  {
    name: 'roster-call',
    as: 'admin',
    steps: [roster, ({ phone }) => phone.tap(/Minjun|민준/)],
  },
  {
    name: 'roster-history',
    as: 'admin',
    steps: [({ phone }) => phone.tap(/^14:30/), tap(adminText, 'history')],
    reads: true,
  },
  {
    name: 'shuttle',
    as: 'admin',
    steps: [roster, tap(adminText, 'shuttleList')],
  },
  {
    name: 'shuttle-empty',
    as: 'admin',
    steps: [tap(commonText, 'nextDay'), tap(adminText, 'shuttleList')],
    reads: true,
  },
  { name: 'calendar', as: 'parent', steps: [calendar], reads: true },
  {
    name: 'calendar-absence',
    as: 'parent',
    steps: [calendar, tap(attendanceText, 'absent')],
  },
  { name: 'calendar-empty', as: 'newcomer', steps: [calendar] },
  { name: 'calendar-no-children', as: 'childless', steps: [calendar] },
  {
    name: 'scan',
    as: 'parent',
    steps: [calendar, tap(attendanceText, 'scan')],
  },
  {
    name: 'check-in-code',
    as: 'admin',
    steps: [
      roster,
      ({ phone, say }) => phone.choose(say(adminText, 'qr')),
      ({ phone, say }) =>
        phone.role('img', say(adminText, 'checkInCode')).waitFor(),
    ],
  },
  {
    name: 'roster-clash',
    as: 'admin',
    steps: [
      roster,
      mark('absent', 1),
      markedByColleague,
      saveOne,
      ({ phone }) => phone.page.getByRole('dialog').waitFor(),
    ],
  },
];
