import { type ReactNode, type Ref, useContext, useState } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Read } from '../api/useRead';
import { AboveTabs } from '../hooks/aboveTabs';
import { Opening } from '../hooks/opening';
import { useLaptop } from '../hooks/useLaptop';
import { colors, column, measure, space } from '../theme';
import { FormScroll } from './FormScroll';
import { Header, type HeaderProps } from './Header';
import { Skeleton } from './Skeleton';
import { StaleBanner } from './StaleBanner';

interface Props extends HeaderProps {
  /** The screen's main read: pulling down repeats it, and the offline banner gives its time. */
  read?: Read;
  /** A Footer, which stays in view and above the keyboard. */
  footer?: ReactNode;
  /** The content brings its own scrolling and gutters. */
  bare?: boolean;
  /** On a laptop, the content takes the whole width. */
  wide?: boolean;
  scroller?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  read,
  footer,
  bare,
  wide,
  scroller,
  children,
  ...header
}: Props) {
  const insets = useSafeAreaInsets();
  const laptop = useLaptop();
  const aboveTabs = useContext(AboveTabs);
  const paddingBottom =
    space.wideGutter + (footer || aboveTabs ? 0 : insets.bottom);
  const [refreshing, setRefreshing] = useState(false);
  // A plain form is drawn within the tap, or Safari would raise no keyboard for its first field.
  const opening = useContext(Opening) && read !== undefined;

  async function refresh() {
    setRefreshing(true);
    await read?.refetch();
    setRefreshing(false);
  }

  const content = bare ? (
    <View style={[styles.fill, laptop && !wide && styles.framed]}>
      {children}
    </View>
  ) : (
    <FormScroll
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={[
        styles.content,
        laptop && (wide ? styles.wide : measure),
        { paddingBottom },
      ]}
      refreshControl={
        read && <RefreshControl refreshing={refreshing} onRefresh={refresh} />
      }
    >
      {children}
    </FormScroll>
  );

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
      <Header {...header} actions={!opening && header.actions} />
      <StaleBanner read={read} />
      {/* Blank, since grey cards would only flash. */}
      {opening ? <Skeleton heights={[]} /> : content}
      {!opening && footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.white },
  content: { padding: space.gutter, gap: space.gap },
  wide: { paddingHorizontal: space.wideGutter },
  framed: { ...column, ...measure },
});
