import { academyApi, type attendanceApi, type Output } from '@hoopbell/domain';
import { useNavigationState } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bus from 'lucide-react-native/icons/bus';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Network from 'lucide-react-native/icons/network';
import Percent from 'lucide-react-native/icons/percent';
import Repeat from 'lucide-react-native/icons/repeat';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRead } from '../../api/useRead';
import { Badge, CountBadge } from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { academyText } from '../../i18n/academy';
import { auditText } from '../../i18n/audit';
import { barsText } from '../../i18n/bars';
import { branchText } from '../../i18n/branch';
import { childrenText } from '../../i18n/children';
import { classNoticesText } from '../../i18n/classNotices';
import { closuresText } from '../../i18n/closures';
import { depositsText } from '../../i18n/deposits';
import { fleetText } from '../../i18n/fleet';
import { ledgerText } from '../../i18n/ledger';
import { makeupsText } from '../../i18n/makeups';
import { marchText } from '../../i18n/march';
import { newsText } from '../../i18n/news';
import { paperworkText } from '../../i18n/paperwork';
import { pricesText } from '../../i18n/prices';
import { recoveryText } from '../../i18n/recovery';
import { reportsText } from '../../i18n/reports';
import { sessionsText } from '../../i18n/sessions';
import { staffText } from '../../i18n/staff';
import { termText } from '../../i18n/term';
import { timetableText } from '../../i18n/timetable';
import { unpaidSeatsText } from '../../i18n/unpaidSeats';
import { waitlistText } from '../../i18n/waitlist';
import { type DoorGroup, doorsWhere } from './Doors';

const waiting = (count = 0) => count > 0 && <CountBadge count={count} />;

/** Every screen of the branch that this account's duty allows, by subject. */
export function useBranchDoors(desk?: Output<typeof attendanceApi.desk>) {
  const t = useText(branchText);
  const admin = useText(sessionsText);
  const timetable = useText(timetableText);
  const closures = useText(closuresText);
  const waitlist = useText(waitlistText);
  const march = useText(marchText);
  const children = useText(childrenText);
  const classNotices = useText(classNoticesText);
  const makeups = useText(makeupsText);
  const term = useText(termText);
  const ledger = useText(ledgerText);
  const deposits = useText(depositsText);
  const paperwork = useText(paperworkText);
  const prices = useText(pricesText);
  const unpaidSeats = useText(unpaidSeatsText);
  const reports = useText(reportsText);
  const fleet = useText(fleetText);
  const news = useText(newsText);
  const bars = useText(barsText);
  const staff = useText(staffText);
  const recovery = useText(recoveryText);
  const audit = useText(auditText);
  const academy = useText(academyText);
  const date = useToday();
  const screens = useNavigationState(state => state.routeNames);
  const business = useRead(
    academyApi.details,
    useMay('academy.manage') ? {} : null,
  ).data;

  const groups: DoorGroup[] = [
    {
      title: t('timetable'),
      doors: [
        {
          to: 'Timetable',
          daily: true,
          icon: LayoutGrid,
          fill: 'blue',
          title: timetable('classes'),
          hint: t('classesHint'),
        },
        {
          to: 'Cancellations',
          daily: true,
          icon: CalendarOff,
          fill: 'blue',
          title: closures('title'),
          hint: t('closuresHint'),
        },
        {
          to: 'Waitlists',
          inUse: desk?.hasWaitlists,
          icon: Hourglass,
          fill: 'blue',
          title: waitlist('title'),
          hint: waitlist('menuHint'),
        },
        {
          to: 'SchoolYear',
          icon: GraduationCap,
          fill: 'blue',
          title: march('title'),
          hint: march('menuHint'),
          trailing: waiting(desk?.outgrown),
        },
      ],
    },
    {
      title: t('members'),
      doors: [
        {
          to: 'Children',
          daily: true,
          icon: Users,
          fill: 'green',
          title: children('title'),
          hint: children('menuHint'),
        },
        {
          to: 'MakeupApprovals',
          daily: true,
          icon: Repeat,
          fill: 'yellow',
          title: makeups('approvals'),
          hint: t('makeupsHint'),
          trailing: waiting(desk?.pendingMakeups),
        },
        {
          to: 'ChangeRequests',
          inUse: Boolean(desk?.changeRequests),
          icon: ArrowRightLeft,
          fill: 'yellow',
          title: term('requests'),
          hint: term('requestsHint'),
          trailing: waiting(desk?.changeRequests),
        },
        {
          to: 'ClassNotices',
          inUse: desk?.hasClassNotices,
          icon: Megaphone,
          fill: 'green',
          title: classNotices('title'),
          hint: classNotices('menuHint'),
        },
      ],
    },
    {
      title: t('tuition'),
      doors: [
        {
          to: 'PaymentStatus',
          daily: true,
          icon: Wallet,
          fill: 'orange',
          title: ledger('paymentStatus'),
          hint: t('paymentsHint'),
          trailing: waiting(desk?.unpaidInvoices),
        },
        {
          to: 'MatchDeposits',
          inUse: desk?.hasStatements,
          icon: Landmark,
          fill: 'orange',
          title: deposits('title'),
          hint: deposits('menuHint'),
        },
        {
          to: 'CashBook',
          inUse: desk?.hasStatements,
          icon: BookOpen,
          fill: 'orange',
          title: paperwork('cashBook'),
          hint: paperwork('cashBookHint'),
        },
        {
          to: 'Prices',
          icon: Percent,
          fill: 'orange',
          title: prices('title'),
          hint: prices('menuHint'),
        },
        {
          to: 'UnpaidSeats',
          icon: Armchair,
          fill: 'orange',
          title: unpaidSeats('title'),
          hint: unpaidSeats('menuHint'),
        },
      ],
    },
    {
      title: t('running'),
      doors: [
        {
          to: 'Shuttle',
          params: { date },
          daily: true,
          icon: Bus,
          title: admin('shuttleList'),
          hint: t('shuttleHint'),
        },
        {
          to: 'Fleet',
          inUse: desk?.hasVans,
          icon: Route,
          title: fleet('fleet'),
          hint: fleet('fleetHint'),
        },
        {
          to: 'BranchReport',
          daily: true,
          icon: ChartColumn,
          title: reports('title'),
          hint: reports('menuHint'),
        },
        {
          to: 'Reports',
          icon: Flag,
          title: news('reports'),
          hint: t('reportsHint'),
        },
        {
          to: 'BranchDetails',
          daily: true,
          icon: MapPin,
          title: t('details'),
          hint: t('detailsHint'),
        },
      ],
    },
    {
      title: staff('people'),
      doors: [
        {
          to: 'Staff',
          icon: KeyRound,
          fill: 'ink',
          title: staff('staff'),
          hint: staff('staffHint'),
        },
        {
          to: 'SignInHelp',
          icon: LifeBuoy,
          fill: 'ink',
          title: recovery('title'),
          hint: recovery('menuHint'),
        },
        {
          to: 'Visitors',
          icon: Ban,
          fill: 'ink',
          title: bars('title'),
          hint: bars('menuHint'),
        },
        {
          to: 'AuditLog',
          icon: History,
          fill: 'ink',
          title: audit('title'),
          hint: audit('menuHint'),
        },
        {
          to: 'Branches',
          icon: Network,
          fill: 'ink',
          title: staff('branches'),
          hint: staff('branchesHint'),
        },
        {
          to: 'LegalDetails',
          icon: Scale,
          fill: 'ink',
          title: academy('title'),
          hint: academy('menuHint'),
          trailing: business?.businessName === null && (
            <Badge fill="yellow" label={academy('missing')} />
          ),
        },
      ],
    },
  ];
  return doorsWhere(groups, ({ to }) => screens.includes(to));
}
