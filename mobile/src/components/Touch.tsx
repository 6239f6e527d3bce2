import type { ComponentProps } from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { size } from '../theme';
import { unlessStray } from './doubleTaps';

/** Anything tappable: large enough for a thumb, and dimmed while pressed. */
export function Touch({
  style,
  onPress,
  repeats,
  ...rest
}: Omit<ComponentProps<typeof Pressable>, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** It is meant to be tapped again on the next screen, as Back is. */
  repeats?: boolean;
}) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.touch, style, pressed && styles.pressed]}
      {...unlessStray(onPress, repeats)}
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
