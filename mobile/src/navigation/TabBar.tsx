import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon, Text, Touch } from '../components';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useText(commonText);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const color = selected ? 'blue' : 'muted';
        return (
          <Touch
            key={route.key}
            role="tab"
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
  selected: { borderColor: colors.orange },
});
