import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, outline, space } from '../theme';
import { Icon } from './Icon';
import { Touch } from './Touch';

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
  /** What stands beside the box, and is tappable with it. */
  children?: ReactNode;
}

/** The labelled, thumb-sized Touch is the control, so the box inside takes no focus or taps. */
const passive = { 'aria-hidden': true, inert: true };

export function Checkbox({
  label,
  checked,
  onChange,
  disabled,
  children,
}: Props) {
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={children ? styles.withText : styles.alone}
    >
      <View {...passive} style={styles.frame}>
        <ExpoCheckbox
          value={checked}
          disabled={disabled}
          color={checked ? colors.orange : colors.white}
          style={styles.box}
        />
        {/* The library's own tick is white, which fails contrast on orange. */}
        {checked && (
          <View style={styles.tick}>
            <Icon glyph={Check} />
          </View>
        )}
      </View>
      {children}
    </Touch>
  );
}

const styles = StyleSheet.create({
  alone: { alignItems: 'center' },
  withText: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    flexShrink: 1,
    gap: space.gap,
  },
  frame: { ...outline, pointerEvents: 'none', backgroundColor: colors.white },
  box: { width: 22, height: 22, borderRadius: 0 },
  tick: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.orange,
  },
});
