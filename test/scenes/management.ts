import { adminText } from '../../mobile/src/i18n/admin';
import { branchText } from '../../mobile/src/i18n/branch';
import { closuresText } from '../../mobile/src/i18n/closures';
import { commonText } from '../../mobile/src/i18n/common';
import { directoryText } from '../../mobile/src/i18n/directory';
import { timetableText } from '../../mobile/src/i18n/timetable';
import { tab, tap } from './stage';

const menu = tap(adminText, 'manageBranch');
const classes = [menu, tap(branchText, 'classesHint')];
const closures = [menu, tap(branchText, 'closuresHint')];
const families = [menu, tap(branchText, 'familiesHint')];
const teamClass = [...classes, ({ phone }) => phone.tap(/16:00/)];
const pickDay =
  index =>
  ({ phone }) =>
    phone.page.getByRole('checkbox').nth(index).click();

const seollal = ({ academy, account, language }) => academy.sql`
  insert into closures (branch_id, first_day, last_day, reason)
  select ${account.adminBranchId}, '2027-02-06', '2027-02-09', ${language === 'ko' ? '설 연휴' : 'Seollal'}
  where not exists (select from closures where branch_id = ${account.adminBranchId})`;

export const managementScenes = [
  { name: 'branch-menu', as: 'newAdmin', steps: [menu] },
  { name: 'classes', as: 'admin', steps: classes, reads: true },
  { name: 'classes-empty', as: 'newAdmin', steps: classes },
  {
    name: 'class-new',
    as: 'newAdmin',
    steps: [...classes, tap(timetableText, 'newClass')],
  },
  {
    name: 'class-move',
    as: 'admin',
    steps: [
      ...teamClass,
      ({ phone }) => phone.choose(/Tuesday|화요일/),
      tap(commonText, 'save'),
    ],
  },
  {
    name: 'class-retire',
    as: 'admin',
    steps: [
      ...teamClass,
      tap(timetableText, 'retire'),
      ({ phone, say }) => phone.choose(say(timetableText, 'now')),
    ],
  },
  {
    name: 'closures',
    as: 'admin',
    arrange: seollal,
    steps: closures,
    reads: true,
  },
  { name: 'closures-empty', as: 'newAdmin', steps: closures },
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
    ],
  },
  { name: 'families', as: 'admin', steps: families, reads: true },
  { name: 'families-empty', as: 'newAdmin', steps: families },
  {
    name: 'family',
    as: 'admin',
    steps: [
      ...families,
      tab(directoryText, 'owing'),
      ({ phone }) => phone.tap(/010-0000-100\d/),
    ],
    reads: true,
  },
  {
    name: 'branch-details',
    as: 'admin',
    steps: [menu, tap(branchText, 'detailsHint')],
  },
];
