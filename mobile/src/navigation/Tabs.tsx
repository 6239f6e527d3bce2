import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useAccount } from '../hooks/useAccount';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { SessionsScreen } from '../screens/admin/SessionsScreen';
import { CalendarScreen } from '../screens/attendance/CalendarScreen';
import { CatalogScreen } from '../screens/enrollment/CatalogScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyPageScreen } from '../screens/myPage/MyPageScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { useNewsFeed } from '../screens/news/useNewsFeed';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  const { role, currentBranchId } = useAccount();
  const unread = useNewsFeed();
  useLanguageSync();
  return (
    <Tab.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
      {role === 'admin' ? (
        <Tab.Screen name="Admin" component={SessionsScreen} />
      ) : (
        <Tab.Screen name="Home" component={HomeScreen} />
      )}
      <Tab.Screen name="Classes" component={CatalogScreen} />
      <Tab.Screen name="Attendance" component={CalendarScreen} />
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
