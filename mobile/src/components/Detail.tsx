import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Row } from './layout';
import { Text } from './Text';

/** A name and its value, on one line of a card. */
export function Detail({
  label,
  value,
  total,
}: {
  label: string;
  value: string;
  total?: boolean;
}) {
  return (
    <Row
      accessible
      spread
      gap={space.gutter}
      align={total ? 'center' : 'flex-start'}
    >
      <Text
        bold={total}
        color={total ? 'ink' : 'muted'}
        style={!total && styles.label}
      >
        {label}
      </Text>
      <Text
        bold
        variant={total ? 'figure' : 'body'}
        style={total ? styles.total : styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '50%' },
  value: { textAlign: 'right' },
  total: { flexShrink: 0 },
});
