import { StyleSheet } from 'react-native';
import { Text, Touch } from '../../components';
import type { Color } from '../../theme';

interface Props {
  color?: Color;
  text: string;
  /** What the figure is of, for screen readers, where the text is only a number. */
  of?: string;
  /** In a table, where a line under every number would be noise. */
  plain?: boolean;
  onPress(): void;
}

/** A figure that opens the list behind it. */
export function FigureLink({
  text,
  of,
  plain,
  color = plain ? 'blue' : 'ink',
  onPress,
}: Props) {
  return (
    <Touch
      aria-label={of ? `${of}: ${text}` : text}
      onPress={() => onPress()}
      style={[styles.link, plain && styles.right]}
    >
      <Text variant="secondary" color={color} style={!plain && styles.text}>
        {text}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%', paddingVertical: 8 },
  right: { alignItems: 'flex-end' },
  text: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
