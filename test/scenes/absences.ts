import { absencesText } from '../../mobile/src/i18n/absences';
import { branchText } from '../../mobile/src/i18n/branch';
import { classNoticesText } from '../../mobile/src/i18n/classNotices';
import { closuresText } from '../../mobile/src/i18n/closures';
import { commonText } from '../../mobile/src/i18n/common';
import { holidaysText } from '../../mobile/src/i18n/holidays';
import { noticeSettingsText } from '../../mobile/src/i18n/noticeSettings';
import { sessionsText } from '../../mobile/src/i18n/sessions';
import { confirm, press, tab, tap, underMore } from './stage';

const cantCome = tap(absencesText, 'cantCome');
const away = [cantCome, tap(absencesText, 'away')];
const menu = tap(sessionsText, 'manageBranch');
const holidays = [
  menu,
  tap(branchText, 'closuresHint'),
  tap(holidaysText, 'menuHint'),
];
const classNotices = underMore(classNoticesText, 'menuHint');

const tick =
  index =>
  ({ phone }) =>
    phone.page.getByRole('checkbox').nth(index).click();
const choose =
  (texts, key) =>
  ({ phone, say }) =>
    phone.choose(say(texts, key));

const tripIn = language => (language === 'ko' ? '가족 여행' : 'Family trip');

/** The login's younger child is away for the next two Saturdays. */
const addNotices = ({ academy, account, language }) => academy.sql`
  insert into absence_notices (child_id, date, reason, created_at)
  select child_id, date, ${tripIn(language)}, '2027-01-21 09:12+09'
  from places join children on id = child_id
  where family_id = ${account.id} and date in ('2027-01-23', '2027-01-30')
  on conflict do nothing`;

const addNoticeToRoster = ({ academy, account, language }) => academy.sql`
  insert into absence_notices (child_id, date, reason, created_at)
  select child_id, s.date, ${tripIn(language)}, '2027-01-21 09:12+09'
  from places join children ch on ch.id = child_id
  join sessions s on s.id = session_id join classes c on c.id = class_id
  where branch_id = ${account.adminBranchId} and s.date = '2027-01-21' and s.start_time = '16:00'
  order by ch.name offset 1 limit 1
  on conflict do nothing`;

const compose = [
  ...classNotices,
  tap(classNoticesText, 'write'),
  ({ phone }) => phone.tap(/16:00/),
  ({ phone, say, language }) =>
    phone.fill(
      say(classNoticesText, 'body'),
      language === 'ko'
        ? '다음 주에는 단체 사진을 찍습니다. 파란색 유니폼을 입혀 보내 주세요.'
        : 'We take the team photo next week. Please send your child in the blue jersey.',
    ),
];
const send = ({ phone }) => phone.tap(/^Send to|가정에 보내기/);
const sent = ({ phone, say }) =>
  phone.button(say(classNoticesText, 'withdraw')).waitFor();

export const absencesScenes = [
  {
    name: 'cant-come',
    as: 'parent',
    steps: [cantCome, choose(absencesText, 'unwell')],
    commit: [confirm('Tell the coach')],
    success: 'The coach has been told',
  },
  { name: 'cant-come-home', as: 'parent', arrange: addNotices },
  {
    name: 'cant-come-roster',
    as: 'admin',
    arrange: addNoticeToRoster,
    steps: [
      tap(sessionsText, 'takeAttendance'),
      tap(sessionsText, 'restPresent'),
    ],
  },
  {
    name: 'away-told',
    as: 'parent',
    arrange: addNotices,
    steps: [tap(absencesText, 'canCome'), tap(absencesText, 'away')],
    reads: true,
  },
  {
    name: 'can-come',
    as: 'parent',
    arrange: addNotices,
    steps: [tap(absencesText, 'canCome')],
    commit: [confirm('Coming after all')],
    success: 'is expected again',
  },
  {
    name: 'away',
    as: 'parent',
    arrange: ({ academy, account }) => academy.sql`
      delete from absence_notices using children ch
      where ch.id = child_id and family_id = ${account.id} and date = '2027-01-23'`,
    steps: [...away, tick(21), tick(30)],
    commit: [press('Tell the coach')],
    success: 'The coach has been told',
  },
  {
    name: 'notice-settings',
    as: 'parent',
    steps: [tab(commonText, 'MyPage'), tap(noticeSettingsText, 'menuHint')],
    reads: true,
    commit: [tick(0)],
    success: 'Saved',
  },
  {
    name: 'holidays',
    as: 'admin',
    arrange: ({ academy, account, language }) => academy.sql`
      insert into closures (branch_id, first_day, last_day, reason)
      select ${account.adminBranchId}, '2027-05-05', '2027-05-05', ${language === 'ko' ? '어린이날' : "Children's Day"}
      where not exists (select from closures where branch_id = ${account.adminBranchId})`,
    steps: holidays,
    reads: true,
  },
  {
    name: 'holidays-credit',
    as: 'admin',
    steps: [
      ...holidays,
      tick(0),
      tick(1),
      tap(holidaysText, 'close', { count: 2 }),
      choose(closuresText, 'credit'),
      ({ phone }) => phone.button(/^Show all|모두 보기/).waitFor(),
    ],
    commit: [confirm('Close and tell')],
    success: 'Closed. Families have been told',
  },
  { name: 'class-notices-empty', as: 'newAdmin', steps: classNotices },
  {
    name: 'class-notice-new',
    as: 'admin',
    steps: compose,
    commit: [send],
    success: 'The notice is sent',
  },
  {
    name: 'class-notice',
    as: 'admin',
    steps: [...compose, send, sent],
    commit: [press('Withdraw this notice'), confirm('Withdraw')],
    success: 'The notice is withdrawn',
  },
  { name: 'class-notices', as: 'admin', steps: classNotices, reads: true },
];
