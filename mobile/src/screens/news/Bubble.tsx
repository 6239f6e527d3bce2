import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon, Row, Text, Touch } from '../../components';
import { colors, type Fill, outline, textOn } from '../../theme';

interface Props {
  body: string;
  fill: Fill;
  /** The time, or how far the message has got. */
  note: string;
  icon?: Glyph;
  onPress?(): void;
}

export function Bubble({ body, fill, note, icon, onPress }: Props) {
  const look = [styles.bubble, { backgroundColor: colors[fill] }];
  const faint = fill === 'white' ? 'muted' : textOn(fill);
  const content = (
    <View style={styles.flow}>
      <Text color={textOn(fill)} style={styles.body}>
        {body}
      </Text>
      <Row gap={3} style={styles.note}>
        {icon && <Icon glyph={icon} size={11} color={faint} />}
        <Text variant="caption" bold={false} color={faint}>
          {note}
        </Text>
      </Row>
    </View>
  );
  return onPress ? (
    <Touch onPress={onPress} onLongPress={onPress} style={look}>
      {content}
    </Touch>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...outline,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  // The note shares the line of a short message, and drops below a longer one.
  flow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 10,
  },
  body: { maxWidth: '100%' },
  note: { marginLeft: 'auto' },
});
