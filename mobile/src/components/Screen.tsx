import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext, useState } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Read } from '../api/useRead';
import { colors, space } from '../theme';
import { Header, type HeaderProps } from './Header';
import { StaleBanner } from './StaleBanner';

interface Props extends HeaderProps {
  /** The screen's main read: pulling down repeats it, and the offline banner gives its time. */
  read?: Read;
  /** A Footer, which stays in view and above the keyboard. */
  footer?: ReactNode;
  /** The content brings its own scrolling and gutters. */
  bare?: boolean;
  scroller?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  read,
  footer,
  bare,
  scroller,
  children,
  ...header
}: Props) {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom =
    space.wideGutter + (footer || aboveTabs ? 0 : insets.bottom);
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await read?.refetch();
    setRefreshing(false);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Header {...header} />
      <StaleBanner read={read} />
      {bare ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
          refreshControl={
            read && (
              <RefreshControl refreshing={refreshing} onRefresh={refresh} />
            )
          }
        >
          {children}
        </ScrollView>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.white },
  content: { padding: space.gutter, gap: space.gap },
});
