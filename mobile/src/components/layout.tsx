import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, cx, space } from '../theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Stack({ gap = space.gap, grow, align, style, ...rest }: Props) {
  return (
    <View
      style={[cx(styles, { grow }), { gap, alignItems: align }, style]}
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
        { gap, alignItems: align },
        style,
      ]}
      {...rest}
    />
  );
}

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
