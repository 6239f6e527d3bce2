import { StyleSheet, View } from 'react-native';
import { colors, outline, size, textOn } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<V> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: { value: V; label: string; icon?: Glyph }[];
  value: V | undefined;
  onChange(value: NoInfer<V>): void;
  /** Tabs switch the view and are drawn in ink; otherwise it is a choice, drawn in blue. */
  tabs?: boolean;
}

export function Segmented<V extends string>({
  label,
  options,
  value,
  onChange,
  tabs,
}: Props<V>) {
  const chosenFill = tabs ? 'ink' : 'blue';
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {options.map(option => {
        const selected = option.value === value;
        const fill = selected ? chosenFill : 'white';
        return (
          <Touch
            key={option.value}
            {...(tabs
              ? { role: 'tab', 'aria-selected': selected }
              : { role: 'radio', 'aria-checked': selected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { backgroundColor: colors[fill] }]}
          >
            {option.icon && (
              <Icon glyph={option.icon} size={16} color={textOn(fill)} />
            )}
            <Text bold center color={textOn(fill)} style={styles.label}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Neighbours overlap by one border, so the line between them is no thicker than the rest.
  group: { flexDirection: 'row', paddingLeft: size.border },
  segment: {
    ...outline,
    flex: 1,
    marginLeft: -size.border,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { fontSize: 14 },
});
