import { StyleSheet } from 'react-native';
import { colors, cx, outline } from '../theme';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  /** The label in full, for screen readers. */
  name: string;
  role?: 'checkbox' | 'radio';
  chosen: boolean;
  /** No border, for a calendar. */
  bare?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** One of the equal squares in a row of weekdays, grades or dates. */
export function Cell({ label, name, chosen, bare, ...touch }: Props) {
  return (
    <Touch
      role="checkbox"
      aria-label={name}
      aria-checked={chosen}
      hitSlop={4}
      style={cx(styles, 'cell', {
        boxed: !bare || chosen,
        chosen,
        disabled: touch.disabled,
      })}
      {...touch}
    >
      <Text
        variant="secondary"
        bold
        center
        color={chosen ? 'white' : 'ink'}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: 0 },
  boxed: outline,
  chosen: { backgroundColor: colors.blue },
  disabled: { opacity: 0.3 },
});
