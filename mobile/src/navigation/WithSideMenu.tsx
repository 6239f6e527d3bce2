import type { NavigationState } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLaptop } from '../hooks/useLaptop';

/** The screens keep their place in this tree at any width, so a form outlasts the resizing of a window. */
export function WithSideMenu({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}) {
  const laptop = useLaptop();
  const main = useRef<View>(null);
  const focusMain = useCallback(() => main.current?.focus(), []);
  return (
    <View style={styles.row}>
      {laptop && <laptop.SideMenu state={state} onOpened={focusMain} />}
      <View ref={main} role="main" tabIndex={laptop && -1} style={styles.main}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
