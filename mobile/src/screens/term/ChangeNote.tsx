import { StyleSheet } from 'react-native';
import { Button, type Glyph, Icon, Row, Stack, Text } from '../../components';
import { colors, size, space, type Tone, tones } from '../../theme';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  hint?: string | false;
  action?: { label: string; busy?: boolean; onPress(): void } | false;
}

/** A change that is asked for, planned or made, with the way to answer or undo it. */
export function ChangeNote({
  icon,
  tone = 'info',
  title,
  hint,
  action,
}: Props) {
  const { text, tint } = tones[tone];
  return (
    <Stack
      gap={space.chip}
      style={[
        styles.note,
        { backgroundColor: tint, borderColor: colors[text] },
      ]}
    >
      <Row align="flex-start">
        <Icon glyph={icon} color={text} />
        <Stack grow gap={0}>
          <Text variant="secondary" bold color={text}>
            {title}
          </Text>
          {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
        </Stack>
      </Row>
      {action && <Button small kind="secondary" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { borderWidth: size.border, padding: 10 },
});
