import type { Takings } from '@hoopbell/domain';
import { StyleSheet, View } from 'react-native';
import { colors, outline } from '../../theme';

/** Collected, then refunded, against billed. The figures always stand beside it in words. */
export function TakingsBar({ collected, refunded, owed }: Takings) {
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.collected, { flexGrow: collected }]} />
      <View style={[styles.refunded, { flexGrow: refunded }]} />
      <View style={{ flexGrow: owed }} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...outline,
    height: 14,
    flexDirection: 'row',
    backgroundColor: colors.white,
  },
  collected: { backgroundColor: colors.green },
  refunded: { backgroundColor: colors.yellow },
});
