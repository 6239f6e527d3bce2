import type { NavigationState } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings2 from 'lucide-react-native/icons/settings-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { type Action, type Duty, may } from '@hoopbell/domain';
import type { Glyph } from '../../components';
import type { laptopText } from '../../i18n/laptop';
import type { TabRoutes } from '../../navigation/routes';

interface Person {
  duty: Duty | null;
  isParent: boolean;
}

export interface MenuEntry {
  label: keyof typeof laptopText.pairs;
  icon: Glyph;
  to: keyof TabRoutes | keyof ReactNavigation.RootParamList;
  isFor(person: Person): boolean;
}

const whoMay =
  (action: Action) =>
  ({ duty }: Person) =>
    may(duty, action);
const parents = ({ isParent }: Person) => isParent;
const coaches = whoMay('roster.take');

export const MENU_ENTRIES: MenuEntry[] = [
  {
    label: 'today',
    icon: ClipboardCheck,
    to: 'Admin',
    isFor: whoMay('branch.work'),
  },
  {
    label: 'attendance',
    icon: CalendarCheck,
    to: 'Attendance',
    isFor: person => coaches(person) || parents(person),
  },
  // An attendant's Today is the shuttle.
  { label: 'shuttle', icon: Bus, to: 'Shuttle', isFor: coaches },
  {
    label: 'children',
    icon: Users,
    to: 'Children',
    isFor: whoMay('families.manage'),
  },
  {
    label: 'classes',
    icon: LayoutGrid,
    to: 'Timetable',
    isFor: whoMay('classes.manage'),
  },
  {
    label: 'classes',
    icon: LayoutGrid,
    to: 'Classes',
    isFor: person =>
      coaches(person) &&
      !parents(person) &&
      !may(person.duty, 'classes.manage'),
  },
  {
    label: 'tuition',
    icon: Wallet,
    to: 'PaymentStatus',
    isFor: whoMay('tuition.see'),
  },
  {
    label: 'makeups',
    icon: Repeat,
    to: 'MakeupApprovals',
    isFor: whoMay('makeup.decide'),
  },
  {
    label: 'news',
    icon: MessagesSquare,
    to: 'News',
    isFor: whoMay('branch.work'),
  },
  {
    label: 'reports',
    icon: ChartColumn,
    to: 'BranchReport',
    isFor: whoMay('reports.read'),
  },
  { label: 'branch', icon: Settings2, to: 'BranchMenu', isFor: coaches },
  { label: 'myFamily', icon: House, to: 'MyFamily', isFor: parents },
  { label: 'enroll', icon: UserPlus, to: 'Classes', isFor: parents },
];

export const SECTIONS: string[] = MENU_ENTRIES.map(entry => entry.to);

/** The tab that is in front, or else lies under the pushed screens. */
export function tabIn({ routes }: Pick<NavigationState, 'routes'>) {
  const tabs = routes[0]?.state;
  return tabs?.routes[tabs.index ?? 0]?.name ?? 'Admin';
}

/** The section or tab that the screen in front was reached from. */
export function sectionIn({ routes }: NavigationState) {
  return (
    routes
      .map(route => route.name)
      .filter(name => SECTIONS.includes(name))
      .at(-1) ?? tabIn({ routes })
  );
}
