import { may } from '@hoopbell/domain';
import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useRuntime } from '../api/runtime';
import { useAccount } from '../hooks/useAccount';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useRecordsKeptForOffline } from '../hooks/useRecordsKeptForOffline';
import { useCareNotesKept } from '../screens/care/useCareNotesKept';
import { HomeScreen } from '../screens/home/HomeScreen';
import { useHeldInvitation } from '../screens/invitations/useHeldInvitation';
import { useNewsFeed } from '../screens/news/useNewsFeed';
import { useRunsKept } from '../screens/shuttle/useRunsKept';
import { onDemand } from '../screens/system/onDemand';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
import { usePreparedTabs } from './usePreparedTabs';

const SessionsScreen = onDemand(
  async () =>
    (await import('../screens/sessions/SessionsScreen')).SessionsScreen,
);
const AttendantScreen = onDemand(
  async () =>
    (await import('../screens/sessions/AttendantScreen')).AttendantScreen,
);
const ClassesTab = onDemand(
  async () => (await import('./ClassesTab')).ClassesTab,
);
const AttendanceTab = onDemand(
  async () => (await import('./AttendanceTab')).AttendanceTab,
);
const NewsScreen = onDemand(
  async () => (await import('../screens/news/NewsScreen')).NewsScreen,
);
const MyPageScreen = onDemand(
  async () => (await import('../screens/myPage/MyPageScreen')).MyPageScreen,
);

const PhoneTab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const screenLayout = ({ children }: { children: ReactElement }) => (
  <TabScene>{children}</TabScene>
);

export function Tabs() {
  const { role, duty, families, currentBranchId } = useAccount();
  const onlyRuns = role === 'admin' && !may(duty, 'roster.take');
  const { browser } = useRuntime().ports;
  const Tab = browser?.Tab ?? PhoneTab;
  // A browser's Back retraces every step, where Android's goes to the first tab.
  const back = browser ? 'fullHistory' : 'firstRoute';
  const unread = useNewsFeed();
  const prepared = usePreparedTabs();
  useLanguageSync();
  useRecordsKeptForOffline();
  useCareNotesKept();
  useRunsKept();
  useHeldInvitation();
  return (
    <Tab.Navigator
      backBehavior={back}
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !prepared.includes(route.name),
      })}
    >
      {role === 'admin' ? (
        <Tab.Screen
          name="Admin"
          component={onlyRuns ? AttendantScreen : SessionsScreen}
        />
      ) : (
        <Tab.Screen name="Home" component={HomeScreen} />
      )}
      {(!onlyRuns || families.length > 0) && (
        <>
          <Tab.Screen name="Classes" component={ClassesTab} />
          <Tab.Screen name="Attendance" component={AttendanceTab} />
        </>
      )}
      <Tab.Screen
        name="News"
        navigationKey={currentBranchId}
        component={NewsScreen}
        options={{ tabBarBadge: unread }}
      />
      <Tab.Screen name="MyPage" component={MyPageScreen} />
    </Tab.Navigator>
  );
}
