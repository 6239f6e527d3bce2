import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bus from 'lucide-react-native/icons/bus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CountBadge, type Glyph, Icon, Text, Touch } from '../components';
import { useMay } from '../hooks/useAccount';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useLaptop } from '../hooks/useLaptop';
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

export const TAB_NAMES = Object.keys(icons);

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  selected: boolean;
  count: number;
}

const TabButton = memo(({ name, selected, count, navigation }: TabProps) => {
  const t = useText(commonText);
  const news = useText(newsText);
  // An attendant's first tab holds nothing but the shuttle.
  const onlyRuns = !useMay('roster.take') && name === 'Admin';
  const color = selected ? 'blue' : 'muted';
  return (
    <Touch
      role="tab"
      accessibilityHint={count ? news('newCount', { count }) : undefined}
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      style={cx(styles, 'tab', { selected })}
    >
      <Icon glyph={onlyRuns ? Bus : icons[name]} size={20} color={color} />
      <Text variant="caption" center color={color} maxFontSizeMultiplier={1.1}>
        {t(onlyRuns ? 'Runs' : name)}
      </Text>
      {count > 0 && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Touch>
  );
});

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const laptop = useLaptop();
  // Android would lift the bar on top of the keyboard; iOS covers it.
  const lifted = useKeyboardShown() && Platform.OS === 'android';
  if (lifted || laptop) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabRoutes}
          selected={index === state.index}
          count={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          navigation={navigation}
        />
      ))}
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
