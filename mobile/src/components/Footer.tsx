import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '../theme';
import { Stack } from './layout';

/** The bar that stays under a screen's content and holds its main action. */
export function Footer({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.gutter);
  return (
    <Stack gap={space.chip} style={[styles.footer, { paddingBottom }]}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: size.border,
    borderColor: colors.ink,
    backgroundColor: colors.white,
    paddingHorizontal: space.gutter,
    paddingTop: space.gap,
  },
});
