import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, cx, space } from '../theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: keyof typeof alignments;
}

/** A browser draws a declared style much sooner than one that is made as the view is drawn. */
const gaps = StyleSheet.create<Record<number, ViewStyle>>(
  Object.fromEntries(
    [0, 2, 4, 6, 10, ...Object.values(space)].map(gap => [gap, { gap }]),
  ),
);
const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const spacing = (gap: number, align: Props['align']) => [
  gaps[gap] ?? { gap },
  align && alignments[align],
];

export function Stack({ gap = space.gap, grow, align, style, ...rest }: Props) {
  return (
    <View
      style={[cx(styles, { grow }), spacing(gap, align), style]}
      {...rest}
    />
  );
}

export function Row({
  gap = space.chip,
  grow,
  wrap,
  spread,
  align = 'center',
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      style={[
        cx(styles, 'row', { grow, wrap, spread }),
        spacing(gap, align),
        style,
      ]}
      {...rest}
    />
  );
}

/** Rows one under another. A browser's style sheet lays them out as blocks, so that one can change alone. */
export const LongList = (props: ViewProps) => <View {...longList} {...props} />;
const longList = { dataSet: { longList: true } };

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: {
    minHeight: 1,
    minWidth: 1,
    alignSelf: 'stretch',
    backgroundColor: colors.divider,
  },
});
