import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../mobile/src/components';
import { colors, size, space, tones } from '../../mobile/src/theme';

/** A word from the browser's side of the app, above whichever screen is open. */
export function Banner({ children }: { children: ReactNode }) {
  return (
    <Stack role="status" gap={space.chip} style={styles.banner}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: tones.info.tint,
    paddingHorizontal: space.gutter,
    paddingVertical: space.chip,
    borderBottomWidth: size.border,
    borderColor: colors.ink,
  },
});
