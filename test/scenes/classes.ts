import { sessionsText } from '../../mobile/src/i18n/sessions';
import { branchText } from '../../mobile/src/i18n/branch';
import { childrenText } from '../../mobile/src/i18n/children';
import { closuresText } from '../../mobile/src/i18n/closures';
import { commonText } from '../../mobile/src/i18n/common';
import { directoryText } from '../../mobile/src/i18n/directory';
import { impactText } from '../../mobile/src/i18n/impact';
import { timetableText } from '../../mobile/src/i18n/timetable';
import { confirm, enter, press, tab, tap } from './stage';

const menu = tap(sessionsText, 'manageBranch');
const classes = [menu, tap(branchText, 'classesHint')];
const closures = [menu, tap(branchText, 'closuresHint')];
const families = group => [
  menu,
  tap(childrenText, 'menuHint'),
  tab(directoryText, group),
];
const teamClass = [...classes, ({ phone }) => phone.tap(/16:00/)];
const pickDay =
  index =>
  ({ phone }) =>
    phone.page.getByRole('checkbox').nth(index).click();

const seollal = ({ academy, account, language }) => academy.sql`
  insert into closures (branch_id, first_day, last_day, reason)
  select ${account.adminBranchId}, '2027-02-06', '2027-02-09', ${language === 'ko' ? '설 연휴' : 'Seollal'}
  where not exists (select from closures where branch_id = ${account.adminBranchId})`;

const reviewed = ({ phone }) => phone.page.getByRole('dialog').waitFor();
const names =
  topic =>
  ({ phone, say }) =>
    phone.text(say(impactText, topic)).waitFor();

/** A Thursday class of two children who start in February: one has paid, and the other also trains on Fridays. */
async function busyClass({ academy, account, language }) {
  const [title, other, ...children] =
    language === 'ko'
      ? ['타이거즈', '슈팅 클리닉', '김민준', '남궁한결']
      : ['Tigers', 'Shooting Lab', 'Kim Minjun', 'Christopher Montgomery'];
  const branch = { id: account.adminBranchId };
  const { id: classId } = await academy.addClass(branch, { title });
  const friday = await academy.addClass(branch, {
    title: other,
    weekday: 5,
    startTime: '16:30',
  });
  for (const name of children) {
    const parent = await academy.addParent(branch);
    const child = await academy.addChild(parent, { name });
    const { body } = await parent.post('/enrollments', {
      childId: child.id,
      classId,
      startMonth: '2027-02',
    });
    await (name === children[0]
      ? parent.post(`/invoices/${body.invoice.id}/pay`, {
          cardToken: 'test_ok',
        })
      : academy.addEnrollment(child, friday));
  }
}

export const classesScenes = [
  { name: 'branch-menu', as: 'newAdmin', steps: [menu] },
  { name: 'branch-menu-in-use', as: 'admin', steps: [menu] },
  {
    name: 'branch-more',
    as: 'owner',
    steps: [menu, tap(branchText, 'moreHint')],
  },
  { name: 'classes', as: 'admin', steps: classes, reads: true },
  { name: 'classes-empty', as: 'newAdmin', steps: classes },
  {
    name: 'class-new',
    as: 'newAdmin',
    steps: [...classes, tap(timetableText, 'newClass')],
    commit: [
      enter('Class name', 'Bears'),
      ({ phone }) => phone.choose('Thursday'),
      enter('Start time', '1630'),
      enter('Seats', '12'),
      enter('Monthly fee', '160000'),
      press('Create class'),
    ],
    success: 'Bears is open for enrollment',
  },
  {
    name: 'class-move',
    as: 'admin',
    steps: [
      ...teamClass,
      ({ phone }) => phone.choose(/Tuesday|화요일/),
      tap(commonText, 'save'),
      reviewed,
    ],
  },
  {
    name: 'class-private',
    as: 'newAdmin',
    steps: [
      ...classes,
      tap(timetableText, 'newClass'),
      ({ phone, say }) => phone.choose(say(commonText, 'private')),
    ],
  },
  {
    name: 'class-clash',
    as: 'newAdmin',
    arrange: busyClass,
    steps: [
      ...teamClass,
      ({ phone }) => phone.choose(/Friday|금요일/),
      ({ phone, say }) => phone.fill(say(timetableText, 'fee'), '150000'),
      tap(commonText, 'save'),
      reviewed,
    ],
    commit: [confirm('Save anyway')],
    success: 'Tigers is saved',
  },
  {
    name: 'class-retire-refunds',
    as: 'newAdmin',
    arrange: busyClass,
    steps: [...teamClass, tap(timetableText, 'retire'), names('refundsDue')],
    commit: [confirm('Retire class')],
    success: 'Tigers is retired',
  },
  {
    name: 'class-retire',
    as: 'admin',
    steps: [
      ...teamClass,
      tap(timetableText, 'retire'),
      ({ phone, say }) => phone.choose(say(timetableText, 'now')),
      names('enrollmentsEnded'),
    ],
  },
  {
    name: 'closures',
    as: 'admin',
    arrange: seollal,
    steps: closures,
    reads: true,
    commit: [press(/^Reopen:/), confirm('Reopen')],
    success: 'Reopened. Families have been told',
  },
  {
    name: 'closures-empty',
    as: 'newAdmin',
    steps: closures,
    commit: [
      press('Close days'),
      pickDay(24),
      enter('Reason', 'Floor repairs'),
      press('Close 1 day'),
    ],
    success: 'Closed. Families have been told',
  },
  {
    name: 'close-days',
    as: 'admin',
    steps: [
      ...closures,
      tap(closuresText, 'closeDays'),
      pickDay(24),
      pickDay(27),
    ],
  },
  {
    name: 'cancel-session',
    as: 'admin',
    steps: [
      ...closures,
      tab(closuresText, 'oneSession'),
      tap(closuresText, 'cancel'),
      ({ phone, say }) =>
        phone.button(say(closuresText, 'confirmCancel')).click({ trial: true }),
    ],
    commit: [
      enter('Reason', 'The coach is ill'),
      confirm('Cancel session'),
      press(/^Restore this session/),
      confirm('Restore session'),
    ],
    success: 'The session is back on',
  },
  {
    name: 'close-days-riders',
    as: 'admin',
    steps: [
      ...closures,
      tap(closuresText, 'closeDays'),
      pickDay(20),
      ({ phone, say, language }) =>
        phone.fill(
          say(closuresText, 'reason'),
          language === 'ko' ? '폭설' : 'Heavy snow',
        ),
      tap(closuresText, 'closeCount', { count: 1 }),
      reviewed,
    ],
    commit: [confirm('Close and tell')],
    success: 'Closed. Families have been told',
  },
  { name: 'families', as: 'admin', steps: families('owing'), reads: true },
  { name: 'families-empty', as: 'newAdmin', steps: families('former') },
  {
    name: 'family',
    as: 'admin',
    steps: [...families('owing'), ({ phone }) => phone.tap(/010-0000-100\d/)],
    reads: true,
  },
  {
    name: 'branch-details',
    as: 'admin',
    steps: [menu, tap(branchText, 'detailsHint')],
    commit: [enter('Address', '7 Harbour-ro'), press('Save')],
    success: 'Branch details saved',
  },
];
