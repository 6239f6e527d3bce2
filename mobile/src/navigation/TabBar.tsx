import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { Platform, StyleSheet, View } from 'react-native';
import { CountBadge, type Glyph, Icon, Text, Touch } from '../components';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { newsText } from '../i18n/news';
import { colors, cx, size } from '../theme';
import type { TabRoutes } from './routes';

const icons: Record<keyof TabRoutes, Glyph> = {
  Home: House,
  Admin: ClipboardCheck,
  Classes: LayoutGrid,
  Attendance: CalendarCheck,
  News: MessagesSquare,
  MyPage: UserRound,
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const t = useText(commonText);
  const news = useText(newsText);
  // Android would lift the bar on top of the keyboard; iOS covers it.
  if (useKeyboardShown() && Platform.OS === 'android') return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const color = selected ? 'blue' : 'muted';
        const count = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <Touch
            key={route.key}
            role="tab"
            accessibilityHint={count ? news('newCount', { count }) : undefined}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={cx(styles, 'tab', { selected })}
          >
            <Icon glyph={icons[name]} size={20} color={color} />
            <Text
              variant="caption"
              center
              color={color}
              maxFontSizeMultiplier={1.1}
            >
              {t(name)}
            </Text>
            {count > 0 && (
              <View style={styles.count}>
                <CountBadge count={count} />
              </View>
            )}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.white,
    borderTopWidth: size.border,
    borderColor: colors.ink,
  },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: 62,
    alignItems: 'center',
    gap: 4,
    paddingBottom: 4,
    borderTopWidth: 4,
    borderColor: colors.clear,
  },
  count: { position: 'absolute', top: 1, left: '50%', marginLeft: 4 },
  selected: { borderColor: colors.orange },
});
