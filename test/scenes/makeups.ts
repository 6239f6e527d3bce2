import { adminText } from '../../mobile/src/i18n/admin';
import { attendanceText } from '../../mobile/src/i18n/attendance';
import { commonText } from '../../mobile/src/i18n/common';
import { homeText } from '../../mobile/src/i18n/home';
import { inboxText } from '../../mobile/src/i18n/inbox';
import { makeupsText } from '../../mobile/src/i18n/makeups';
import { tab, tap } from './stage';

const bell = ({ phone, say }) =>
  phone.tap(new RegExp(`^${say(inboxText, 'notices')}`));
const makeups = tap(homeText, 'Makeups');
const approvals = tap(adminText, 'makeups');

/** One request in each state that has a look of its own, for the login's classes of two to four weeks ago. */
const addRequests = ({ academy, account, language }) => academy.sql`
  insert into makeup_requests (child_id, missed_session_id, target_session_id, status, slot_lost, decline_reason, note, created_at)
  select child_id, session_id,
    (select s.id from sessions s join classes c on c.id = s.class_id
     where branch_id = ${account.currentBranchId} and s.date = target and s.start_time = '17:30'),
    status, slot_lost, reason, '', date
  from places
  join children on children.id = child_id and parent_id = ${account.id}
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
      tap(attendanceText, 'absent'),
      tap(attendanceText, 'requestMakeup'),
    ],
    reads: true,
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
  { name: 'makeups-empty', as: 'newcomer', steps: [makeups] },
  { name: 'approvals', as: 'admin', steps: [approvals], reads: true },
  {
    name: 'approvals-decline',
    as: 'admin',
    steps: [approvals, tap(makeupsText, 'decline')],
  },
  { name: 'approvals-empty', as: 'newAdmin', steps: [approvals] },
];
