import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLaptop } from '../hooks/useLaptop';
import { space } from '../theme';
import { Stack } from './layout';

/** On a laptop its children stand side by side, where there is room. On a phone they follow one another. */
export function Columns({ children }: { children: ReactNode }) {
  const laptop = useLaptop();
  return (
    <Stack gap={laptop && space.wideGutter} style={laptop && styles.row}>
      {Children.map(
        children,
        child =>
          child && <Stack style={laptop && styles.column}>{child}</Stack>,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
});
