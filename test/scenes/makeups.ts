import { sessionsText } from '../../mobile/src/i18n/sessions';
import { attendanceText } from '../../mobile/src/i18n/attendance';
import { commonText } from '../../mobile/src/i18n/common';
import { homeText } from '../../mobile/src/i18n/home';
import { inboxText } from '../../mobile/src/i18n/inbox';
import { makeupsText } from '../../mobile/src/i18n/makeups';
import { absentDay } from './attendance';
import { confirm, enter, press, tab, tap, withAClass } from './stage';

const bell = ({ phone, say }) =>
  phone.tap(new RegExp(`^${say(inboxText, 'notices')}`));
const makeups = tap(homeText, 'Makeups');
const approvals = tap(sessionsText, 'makeups');

/** One request in each state that has a look of its own, for the login's classes of two to four weeks ago. */
const addRequests = ({ academy, account, language }) => academy.sql`
  insert into makeup_requests (child_id, missed_session_id, target_session_id, status, slot_lost, decline_reason, note, created_at)
  select child_id, session_id,
    (select s.id from sessions s join classes c on c.id = s.class_id
     where branch_id = ${account.currentBranchId} and s.date = target and s.start_time = '17:30'),
    status, slot_lost, reason, '', date
  from places
  join children on children.id = child_id and family_id = ${account.id}
  join (values
    ('2027-01-14'::date, null::date, 'pending', 'slot_full', null),
    ('2027-01-11', '2027-01-30', 'approved', null, null),
    ('2027-01-04', '2027-01-09', 'declined', null, ${language === 'ko' ? '대회 준비 기간입니다.' : 'The team is preparing for a match.'})
  ) as request (date, target, status, slot_lost, reason) using (date)
  on conflict do nothing`;

export const makeupsScenes = [
  { name: 'inbox', as: 'parent', steps: [bell], reads: true },
  { name: 'inbox-empty', as: 'newcomer', steps: [bell] },
  {
    name: 'makeup-request',
    as: 'parent',
    steps: [
      tab(commonText, 'Attendance'),
      absentDay,
      tap(attendanceText, 'requestMakeup'),
    ],
    reads: true,
    commit: [
      ({ phone }) => phone.role('radio', /left$/).first().click(),
      press('Send request'),
    ],
    success: 'Request sent',
  },
  {
    name: 'makeups',
    as: 'parent',
    arrange: addRequests,
    steps: [makeups],
    reads: true,
  },
  {
    name: 'makeups-on-my-page',
    as: 'parent',
    arrange: addRequests,
    steps: [
      tab(commonText, 'MyPage'),
      ({ phone, say }) => phone.text(say(makeupsText, 'needsSlot')).waitFor(),
    ],
  },
  {
    name: 'makeup-withdraw',
    as: 'parent',
    arrange: addRequests,
    steps: [makeups, tap(makeupsText, 'withdraw')],
    commit: [confirm('Withdraw')],
    success: 'The makeup is withdrawn',
  },
  { name: 'makeups-empty', as: 'newcomer', steps: [makeups] },
  {
    name: 'approvals-another-slot',
    as: 'admin',
    steps: [approvals, tap(makeupsText, 'another')],
    commit: [
      enter('Reason', 'The class is at a match'),
      confirm('Ask for another slot'),
      tab(makeupsText, 'history'),
      press('Offer that slot again'),
    ],
    success: 'waiting for approval again',
  },
  {
    name: 'approvals',
    as: 'admin',
    steps: [approvals],
    reads: true,
    commit: [press(/^Approve /)],
    success: 'is on the roster',
  },
  {
    name: 'approvals-decline',
    as: 'admin',
    steps: [approvals, tap(makeupsText, 'decline')],
    commit: [enter('Reason', 'The class is at a match'), confirm('Decline')],
    success: 'Declined. The parent has been told',
  },
  {
    name: 'approvals-empty',
    as: 'newAdmin',
    arrange: withAClass,
    steps: [approvals],
  },
];
