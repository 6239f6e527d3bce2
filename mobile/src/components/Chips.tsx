import { StyleSheet, View } from 'react-native';
import { colors, cx, outline, space } from '../theme';
import { Row } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<V> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: { value: V; label: string }[];
  value: V | undefined;
  onChange(value: NoInfer<V>): void;
  /** Three of equal width to a row, for a series such as months. */
  grid?: boolean;
}

export function Chips<V extends string | number | null>({
  label,
  options,
  value,
  onChange,
  grid,
}: Props<V>) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={cx(styles, 'chip', { selected, third: grid })}
          >
            <Text
              variant="secondary"
              bold
              center
              color={selected ? 'white' : 'ink'}
            >
              {option.label}
            </Text>
          </Touch>
        );
      })}
      {grid &&
        Array.from({ length: (3 - (options.length % 3)) % 3 }, (_, at) => (
          <View key={at} style={styles.third} />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...outline,
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    backgroundColor: colors.white,
  },
  third: { flexGrow: 1, flexBasis: '28%', paddingHorizontal: 2 },
  selected: { backgroundColor: colors.blue },
});
