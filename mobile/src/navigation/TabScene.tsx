import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenReads } from '../api/inView';

/** Being asked for a hidden screen's size makes a browser lay it out now, and not when it is opened. */
export const layOut = (view: View | null) => view?.measure(() => undefined);

/** A browser keeps every tab in the page, and its style sheet hides those marked as covered. */
export function TabScene({ children }: { children: ReactNode }) {
  const covered = { dataSet: { covered: !useIsFocused() } };
  return (
    <View {...covered} style={styles.fill}>
      <View ref={layOut} style={styles.fill}>
        <ScreenReads>{children}</ScreenReads>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
