import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLaptop } from '../hooks/useLaptop';
import { colors, measure, size, space } from '../theme';
import { Stack } from './layout';

/** The bar that stays under a screen's content and holds its main action. */
export function Footer({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.gutter);
  const laptop = useLaptop();
  return (
    <Stack style={[styles.footer, { paddingBottom }]}>
      <Stack gap={space.chip} style={[styles.content, laptop && measure]}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: size.border,
    borderColor: colors.ink,
    backgroundColor: colors.white,
    paddingTop: space.gap,
  },
  content: { paddingHorizontal: space.gutter },
});
