import { StyleSheet, View } from 'react-native';
import { colors, size, type Tone, tones } from '../theme';
import { memoControl } from './memoControl';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  count: number;
  label: string;
  tone: Tone;
  selected?: boolean;
  /** Makes it a filter. */
  onPress?(): void;
}

export const Counter = memoControl(
  ({ count, label, tone, selected = false, onPress }: Props) => {
    const { text, tint } = tones[tone];
    const color = selected ? 'white' : text;
    const look = [
      styles.counter,
      {
        borderColor: colors[text],
        backgroundColor: selected ? colors[text] : tint,
      },
    ];
    const content = (
      <>
        <Text variant="header" center color={color}>
          {count}
        </Text>
        <Text
          variant="caption"
          center
          color={color}
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {label}
        </Text>
      </>
    );
    return onPress ? (
      <Touch
        role="switch"
        aria-checked={selected}
        onPress={onPress}
        style={look}
      >
        {content}
      </Touch>
    ) : (
      <View accessible style={look}>
        {content}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  counter: { flex: 1, borderWidth: size.border, paddingVertical: 5 },
  label: { letterSpacing: -0.2 },
});
