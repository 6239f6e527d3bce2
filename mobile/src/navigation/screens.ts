import { type Action, may, type Parent } from '@hoopbell/domain';
import { absencesScreens } from '../screens/absences';
import { attendanceScreens } from '../screens/attendance';
import { auditScreens } from '../screens/audit';
import { branchesScreens, branchMenuScreens } from '../screens/branches';
import { childrenScreens } from '../screens/children';
import { classesScreens } from '../screens/classes';
import { classNoticesScreens } from '../screens/classNotices';
import { depositsScreens } from '../screens/deposits';
import { enrollmentScreens } from '../screens/enrollment';
import { familiesScreens } from '../screens/families';
import { fleetScreens } from '../screens/fleet';
import { HomeScreen } from '../screens/home/HomeScreen';
import { importsScreens } from '../screens/imports';
import { inboxScreens } from '../screens/inbox';
import { makeupAdminScreens, makeupScreens } from '../screens/makeups';
import { marchScreens } from '../screens/march';
import { myPageScreens } from '../screens/myPage';
import { newsAdminScreens } from '../screens/news';
import { paperworkAdminScreens, paperworkScreens } from '../screens/paperwork';
import { recoveryScreens } from '../screens/recovery';
import { reportsScreens } from '../screens/reports';
import { ridesScreens } from '../screens/rides';
import { rosterScreens } from '../screens/roster';
import { securityScreens } from '../screens/security';
import { sessionsScreens } from '../screens/sessions';
import { shuttleScreens } from '../screens/shuttle';
import { colleagueScreens, ownerScreens } from '../screens/staff';
import { termAdminScreens, termScreens } from '../screens/term';
import {
  booksScreens,
  tuitionAdminScreens,
  tuitionScreens,
} from '../screens/tuition';
import { waitlistScreens } from '../screens/waitlists';
import type { ScreenGroup } from './routes';
import { Tabs } from './Tabs';

// The first screen of a group is where it opens.

const parentScreens: ScreenGroup = {
  Tabs,
  ...absencesScreens,
  ...attendanceScreens,
  ...enrollmentScreens,
  ...inboxScreens,
  ...makeupScreens,
  ...myPageScreens,
  ...ridesScreens,
  ...securityScreens,
  ...termScreens,
  ...tuitionScreens,
  ...paperworkScreens,
};

const staffScreens: [Action, ScreenGroup][] = [
  ['branch.work', { MyFamily: HomeScreen }],
  ['roster.take', { ...rosterScreens, ...branchMenuScreens }],
  ['shuttle.run', shuttleScreens],
  ['shuttle.plan', fleetScreens],
  ['makeup.decide', makeupAdminScreens],
  ['class.notify', classNoticesScreens],
  ['news.moderate', newsAdminScreens],
  ['tuition.see', tuitionAdminScreens],
  [
    'money.record',
    { ...booksScreens, ...depositsScreens, ...paperworkAdminScreens },
  ],
  ['families.manage', familiesScreens],
  ['families.manage', { ...childrenScreens, ...importsScreens }],
  ['classes.manage', { ...classesScreens, ...sessionsScreens }],
  ['families.manage', termAdminScreens],
  ['classes.manage', { ...waitlistScreens, ...marchScreens }],
  ['branch.manage', branchesScreens],
  ['staff.manage', colleagueScreens],
  ['account.recover', recoveryScreens],
  ['audit.read', auditScreens],
  ['reports.read', reportsScreens],
  ['academy.manage', ownerScreens],
];

/** An account gets no screen that the server would refuse it. */
export const screensFor = ({ duty }: Parent): ScreenGroup =>
  Object.assign(
    {},
    parentScreens,
    ...staffScreens.map(([action, screens]) => may(duty, action) && screens),
  );
