import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenReads } from '../api/inView';
import { AboveTabs } from '../hooks/aboveTabs';

/** Being asked for a hidden screen's size makes a browser lay it out now, and not when it is opened. */
export const layOut = (view: View | null) =>
  view?.measureInWindow(() => undefined);

export function TabScene({ children }: { children: ReactNode }) {
  return (
    <View ref={layOut} style={styles.fill}>
      <AboveTabs value>
        <ScreenReads>{children}</ScreenReads>
      </AboveTabs>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
