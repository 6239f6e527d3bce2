import { StyleSheet } from 'react-native';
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
}

export function Chips<V extends string | number | null>({
  label,
  options,
  value,
  onChange,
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
            style={cx(styles, 'chip', { selected })}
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
  selected: { backgroundColor: colors.blue },
});
