import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  colors,
  cx,
  hardShadow,
  outline,
  space,
  type Tone,
  tones,
} from '../theme';
import { Touch } from './Touch';

interface Props extends ViewProps {
  tone?: Tone;
  /** The screen's one main card, which casts the shadow. */
  main?: boolean;
  /** No padding, for rows that reach the border. */
  flush?: boolean;
  grow?: boolean;
  onPress?(): void;
}

export function Card({
  tone,
  main,
  flush,
  grow,
  onPress,
  style,
  ...rest
}: Props) {
  const look = [
    cx(styles, 'card', { main, flush, grow }),
    tone && { backgroundColor: tones[tone].tint },
    style,
  ];
  return onPress ? (
    <Touch onPress={() => onPress()} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: {
    ...outline,
    backgroundColor: colors.white,
    padding: space.card,
    gap: space.gap,
  },
  main: hardShadow,
  flush: { padding: 0, gap: 0 },
  grow: { flex: 1 },
});
