import type { ComponentProps } from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { size } from '../theme';

/** Anything tappable: large enough for a thumb, and dimmed while pressed. */
export function Touch({
  style,
  ...rest
}: Omit<ComponentProps<typeof Pressable>, 'style'> & {
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.touch, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  touch: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
