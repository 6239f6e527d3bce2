import { sessionsText } from '../../mobile/src/i18n/sessions';
import { attendanceText } from '../../mobile/src/i18n/attendance';
import { commonText } from '../../mobile/src/i18n/common';
import { datePickerText } from '../../mobile/src/i18n/datePicker';
import { rosterSaveText } from '../../mobile/src/i18n/rosterSave';
import { openPhone } from '../support/phone';
import { addAbsences, approve, askMakeup } from '../support/makeups';
import { confirm, press, tab, tap } from './stage';

const roster = tap(sessionsText, 'takeAttendance');
const calendar = tab(commonText, 'Attendance');
export const absentDay = ({ phone, say }) =>
  phone.tap(new RegExp(`: ${say(attendanceText, 'absent')}$`));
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
  tap(sessionsText, 'lastRiders'),
];
const saveOne = tap(sessionsText, 'saveChanges', { count: 1 });

const markedByColleague = ({ academy, account }) => academy.sql`
  insert into attendance (session_id, child_id, status, method, marked_by, marked_at)
  select session_id, child_id, 'excused', 'manual', ${account.id}, ${academy.context.clock.now()}
  from places where date = '2027-01-21'
  on conflict (session_id, child_id) do update
  set (status, method, marked_by, marked_at) = (excluded.status, excluded.method, excluded.marked_by, excluded.marked_at)`;

const sheet = ({ phone }) => phone.page.getByRole('dialog').waitFor();

/** Gives an empty branch a class of three, two of them namesakes. */
async function smallClass({ academy, account, language }) {
  const branch = { id: account.adminBranchId };
  const korean = language === 'ko';
  const academyClass = await academy.addClass(branch, {
    title: korean ? '타이거즈' : 'Tigers',
  });
  const families = korean
    ? [
        ['강하준', '박서연'],
        ['김민준', '이지영'],
        ['김민준', '최유진'],
      ]
    : [
        ['Kang Hajun', 'Park Seoyeon'],
        ['Kim Minjun', 'Lee Jiyoung'],
        ['Kim Minjun', 'Choi Yujin'],
      ];
  const children = [];
  for (const [name, parentName] of families) {
    const parent = await academy.addParent(branch, { name: parentName });
    const child = await academy.addChild(parent, { name });
    await academy.addEnrollment(child, academyClass);
    children.push({ ...child, parent });
  }
  return { branch, coach: account, academyClass, children };
}

async function scannedLate(stage) {
  const { academyClass, children } = await smallClass(stage);
  await stage.academy.insert('attendance', {
    sessionId: (await stage.academy.sessionOf(academyClass, '2027-01-14')).id,
    childId: children[0].id,
    status: 'present',
    method: 'qr',
    scannedAt: '2027-01-14T23:50:00+09:00',
    lateScan: true,
  });
}

/** Today's class of a `newcomer`'s child, and its coach. */
async function classToday({ academy, account, language }) {
  const branch = { id: account.currentBranchId };
  const [child] =
    await academy.sql`select id from children where family_id = ${account.id}`;
  const title = language === 'ko' ? '타이거즈' : 'Tigers';
  await academy.addEnrollment(child, await academy.addClass(branch, { title }));
  return academy.addAdmin(branch);
}

/** Gives the scanner a picture of the coach's screen. */
async function scanAtDoor({ phone, academy, arranged: coach, say }) {
  const door = await openPhone(
    phone.context.browser(),
    academy.url,
    academy,
    coach,
  );
  await door.tap('Take attendance');
  await door.choose('QR code');
  await door.text('0 of 1 present').waitFor();
  const buffer = await door.page.screenshot();
  await door.close();
  await phone.page
    .locator('input[type=file]')
    .setInputFiles({ name: 'door.png', mimeType: 'image/png', buffer });
  await phone.button(say(commonText, 'done')).waitFor();
}

export const attendanceScenes = [
  { name: 'admin', as: 'admin', reads: true },
  { name: 'admin-empty', as: 'newAdmin' },
  {
    name: 'admin-yesterday',
    as: 'admin',
    steps: [tap(commonText, 'previousDay')],
  },
  {
    name: 'admin-pick-day',
    as: 'admin',
    steps: [tap(datePickerText, 'pick_day')],
  },
  {
    name: 'roster',
    as: 'admin',
    steps: [roster, ...someMarks],
    commit: [press(/^Save \d+ changes/)],
    success: 'All saved',
  },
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
    steps: [({ phone }) => phone.tap(/^14:30/), tap(sessionsText, 'history')],
    reads: true,
  },
  {
    name: 'shuttle',
    as: 'admin',
    steps: [roster, tap(sessionsText, 'shuttleList')],
  },
  {
    name: 'shuttle-no-van',
    as: 'newAdmin',
    arrange: smallClass,
    steps: [
      roster,
      ({ phone }) => phone.page.getByRole('checkbox').first().click(),
      saveOne,
      tap(sessionsText, 'shuttleList'),
    ],
  },
  {
    name: 'shuttle-empty',
    as: 'newAdmin',
    arrange: smallClass,
    steps: [roster, tap(sessionsText, 'shuttleList')],
    reads: true,
  },
  { name: 'calendar', as: 'parent', steps: [calendar], reads: true },
  {
    name: 'calendar-absence',
    as: 'parent',
    steps: [calendar, absentDay],
  },
  {
    name: 'calendar-pick-month',
    as: 'parent',
    steps: [calendar, tap(datePickerText, 'pick_month')],
  },
  { name: 'calendar-branch', as: 'admin', steps: [calendar], reads: true },
  { name: 'calendar-branch-empty', as: 'newAdmin', steps: [calendar] },
  { name: 'calendar-empty', as: 'newcomer', steps: [calendar] },
  { name: 'calendar-no-children', as: 'childless', steps: [calendar] },
  {
    name: 'scan',
    as: 'parent',
    steps: [calendar, tap(attendanceText, 'scan')],
  },
  {
    name: 'checked-in',
    as: 'newcomer',
    arrange: classToday,
    steps: [calendar, tap(attendanceText, 'scan'), scanAtDoor],
    success: 'is checked in',
  },
  {
    name: 'check-in-code',
    as: 'admin',
    steps: [
      roster,
      ({ phone, say }) => phone.choose(say(sessionsText, 'qr')),
      ({ phone, say }) =>
        phone.role('img', say(sessionsText, 'checkInCode')).waitFor(),
    ],
    success: 'Parents scan this',
  },
  { name: 'admin-late-scan', as: 'newAdmin', arrange: scannedLate },
  {
    name: 'roster-late-scan',
    as: 'newAdmin',
    arrange: scannedLate,
    steps: [({ phone }) => phone.tap(/23:50/)],
    commit: [({ phone }) => phone.choose('Was here'), saveOne],
    success: 'All saved',
  },
  {
    name: 'roster-child-left',
    as: 'newAdmin',
    arrange: smallClass,
    steps: [
      roster,
      tap(sessionsText, 'restPresent'),
      ({ academy, arranged }) =>
        academy.sql`update enrollments set last_day = '2027-01-20' where child_id = ${arranged.children[0].id}`,
      tap(sessionsText, 'saveChanges', { count: 3 }),
      sheet,
    ],
    commit: [confirm('Save the others')],
    success: 'The others are saved',
  },
  {
    name: 'roster-makeup-warning',
    as: 'newAdmin',
    async arrange(stage) {
      const group = await smallClass(stage);
      const { missed, slot } = await addAbsences(stage.academy, group);
      await approve(
        group.coach,
        (await askMakeup(group.children[0], missed, slot)).body,
      );
    },
    steps: [
      tap(datePickerText, 'pick_day'),
      ({ phone }) => phone.choose(/14/),
      ({ phone }) => phone.tap(/^16:00/),
      mark('excused', 0),
      saveOne,
      ({ phone, say }) =>
        phone.text(say(rosterSaveText, 'makeupUndo')).waitFor(),
    ],
    commit: [confirm('Save and withdraw')],
    success: 'All saved',
  },
  {
    name: 'roster-clash',
    as: 'admin',
    steps: [roster, mark('absent', 1), markedByColleague, saveOne, sheet],
    commit: [
      ({ phone }) => phone.choose(/Your mark/),
      confirm('Save with these choices'),
    ],
    success: 'All saved',
  },
];
